import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Photo } from '../../components/Photo';
import { StatusPill } from '../../components/StatusPill';
import { sizes, spacing } from '../../theme';

/** How far the summary card reaches over the bottom of the photos. */
export const SUMMARY_OVERLAP = 40;

const SWIPE_THRESHOLD = 10;

interface Props {
  /** The cached card's photo, shown until the first of `photoUrls` has loaded over it. */
  thumbnailUrl: string | null;
  photoUrls: string[];
}

/** Leaves vertical drags to the page's scroll view. */
function restrictToHorizontalPan(gesture: CarouselPanGesture) {
  const range: [number, number] = [-SWIPE_THRESHOLD, SWIPE_THRESHOLD];
  gesture.activeOffsetX(range).failOffsetY(range);
}

export function PhotoCarousel({ thumbnailUrl, photoUrls }: Props) {
  const navigation = useNavigation();
  const { width } = useSafeAreaFrame();
  const size = { width, height: Math.round(width / sizes.cardPhotoAspectRatio) };
  const [snappedIndex, setSnappedIndex] = useState(0);
  // An edit can remove the photo that is showing.
  const photoNumber = Math.min(snappedIndex + 1, photoUrls.length);
  const pressStartX = useRef(0);

  function enlargePhoto(index: number, { nativeEvent }: GestureResponderEvent) {
    // The photo moves with the finger, so a swipe also ends inside it.
    const isSwipe = Math.abs(nativeEvent.pageX - pressStartX.current) > SWIPE_THRESHOLD;
    if (!isSwipe) {
      navigation.navigate('PhotoViewer', { urls: photoUrls, index });
    }
  }

  return (
    <View style={size}>
      <Photo uri={thumbnailUrl} style={StyleSheet.absoluteFill} />
      {photoUrls.length > 0 && (
        <Carousel
          data={photoUrls}
          style={size}
          scrollEnabled={photoUrls.length > 1}
          overscrollEnabled={false}
          renderWindowSize={3}
          onConfigurePanGesture={restrictToHorizontalPan}
          onSnapToItem={setSnappedIndex}
          renderItem={({ item, index }) => (
            <Pressable
              role="button"
              aria-label={`Enlarge photo ${index + 1} of ${photoUrls.length}`}
              onPressIn={event => {
                pressStartX.current = event.nativeEvent.pageX;
              }}
              onPress={event => enlargePhoto(index, event)}
              style={styles.fill}
            >
              <Photo uri={item} style={index === 0 ? styles.coverPhoto : styles.fill} />
            </Pressable>
          )}
        />
      )}
      {photoUrls.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <StatusPill tone="overlay" label={`${photoNumber} / ${photoUrls.length}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  coverPhoto: { flex: 1, backgroundColor: 'transparent' },
  counter: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: SUMMARY_OVERLAP + spacing.md,
    pointerEvents: 'none',
  },
});
