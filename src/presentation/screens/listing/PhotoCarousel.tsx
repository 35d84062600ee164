import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';

import { Photo } from '../../components/Photo';
import { StatusPill } from '../../components/StatusPill';
import { sizes, spacing } from '../../theme';

/** How far the summary card reaches over the bottom of the photos. */
export const SUMMARY_OVERLAP = 40;

interface Props {
  /** The cached card's photo, shown until the first of `photoUrls` has loaded over it. */
  thumbnailUrl: string | null;
  photoUrls: string[];
}

/** Leaves vertical drags to the page's scroll view. */
function restrictToHorizontalPan(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-10, 10]).failOffsetY([-10, 10]);
}

export function PhotoCarousel({ thumbnailUrl, photoUrls }: Props) {
  const navigation = useNavigation();
  const [snappedIndex, setSnappedIndex] = useState(0);
  // An edit can remove the photo that is showing.
  const photoNumber = Math.min(snappedIndex + 1, photoUrls.length);
  return (
    <View style={styles.frame}>
      <Photo uri={thumbnailUrl} style={StyleSheet.absoluteFill} />
      {photoUrls.length > 0 && (
        <Carousel
          data={photoUrls}
          style={styles.fill}
          scrollEnabled={photoUrls.length > 1}
          overscrollEnabled={false}
          renderWindowSize={3}
          onConfigurePanGesture={restrictToHorizontalPan}
          onSnapToItem={setSnappedIndex}
          renderItem={({ item, index }) => (
            <Pressable
              role="button"
              aria-label={`Enlarge photo ${index + 1} of ${photoUrls.length}`}
              onPress={() => navigation.navigate('PhotoViewer', { urls: photoUrls, index })}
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
  frame: { width: '100%', aspectRatio: sizes.cardPhotoAspectRatio },
  fill: { flex: 1 },
  coverPhoto: { flex: 1, backgroundColor: 'transparent' },
  counter: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: SUMMARY_OVERLAP + spacing.md,
    pointerEvents: 'none',
  },
});
