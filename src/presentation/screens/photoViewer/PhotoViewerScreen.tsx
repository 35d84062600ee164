import { useRef, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import type { ScreenProps } from '../../navigation/routes';
import { createStylesHook, spacing } from '../../theme';
import { ZoomablePhoto, type ZoomControls } from './ZoomablePhoto';

const SWIPE_THRESHOLD = 12;

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { urls, index: initialIndex } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const carouselRef = useRef<CarouselRef>(null);
  const zoomRef = useRef<ZoomControls>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  function showPhoto(index: number) {
    if (isZoomed) {
      zoomRef.current?.toggleZoom();
    }
    carouselRef.current?.scrollTo({ index, animated: true });
    setCurrentIndex(index);
  }

  return (
    <View testID="photo-viewer" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Carousel
        ref={carouselRef}
        data={urls}
        defaultIndex={initialIndex}
        scrollEnabled={!isZoomed}
        onConfigurePanGesture={gesture =>
          gesture.maxPointers(1).activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
        }
        onSnapToItem={setCurrentIndex}
        style={{ width, height }}
        renderItem={({ item, index }) => (
          <ZoomablePhoto
            ref={index === currentIndex ? zoomRef : undefined}
            uri={item}
            label={`Photo ${index + 1} of ${urls.length}`}
            width={width}
            height={height}
            isZoomed={isZoomed && index === currentIndex}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      <Row justify="space-between" style={[styles.bar, { top: insets.top + spacing.sm }]}>
        <IconButton icon="x" label="Close" variant="floating" onPress={navigation.goBack} />
        <IconButton
          icon={isZoomed ? 'zoom-out' : 'zoom-in'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          variant="floating"
          onPress={() => zoomRef.current?.toggleZoom()}
        />
      </Row>
      {urls.length > 1 && (
        <Row gap="xl" justify="center" style={[styles.bar, { bottom: insets.bottom + spacing.lg }]}>
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            variant="floating"
            isDisabled={currentIndex === 0}
            onPress={() => showPhoto(currentIndex - 1)}
          />
          <StatusPill tone="overlay" label={`${currentIndex + 1} / ${urls.length}`} />
          <IconButton
            icon="chevron-right"
            label="Next photo"
            variant="floating"
            isDisabled={currentIndex === urls.length - 1}
            onPress={() => showPhoto(currentIndex + 1)}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
}));
