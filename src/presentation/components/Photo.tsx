import { memo, useState } from 'react';
import {
  Image,
  type ImageLoadEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { isSignedUrl, usePrivatePhotoQuery } from '../../data/queries/privatePhotos';
import { createStylesHook } from '../theme';
import { Icon } from './Icon';

interface Props {
  uri: string | null | undefined;
  /** Omit it when text beside the photo already describes it. */
  label?: string;
  /** `contain` shows the whole photo. */
  fit?: 'cover' | 'contain';
  /** Called with the loaded photo's width divided by its height. */
  onLoad?(aspectRatio: number): void;
  /** Must give the photo a size. */
  style?: StyleProp<ViewStyle>;
}

interface ImageProps extends Pick<Props, 'fit' | 'onLoad'> {
  uri: string;
}

function FadingImage({ uri, fit, onLoad }: ImageProps) {
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  function handleLoad({ nativeEvent: { source } }: ImageLoadEvent) {
    opacity.set(withTiming(1, { duration: 180 }));
    if (source) {
      onLoad?.(source.width / source.height);
    }
  }

  if (hasFailed) {
    return <Icon name="image-off" color="textMuted" />;
  }
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Image
        source={{ uri }}
        resizeMode={fit}
        style={StyleSheet.absoluteFill}
        onLoad={handleLoad}
        onError={() => setHasFailed(true)}
      />
      {fit === 'cover' && <View style={styles.tint} />}
    </Animated.View>
  );
}

function PrivateImage({ uri, ...props }: ImageProps) {
  const { data: dataUri, isError } = usePrivatePhotoQuery(uri);
  if (dataUri) {
    return <FadingImage uri={dataUri} {...props} />;
  }
  return isError ? <Icon name="image-off" color="textMuted" /> : null;
}

function PhotoContent(props: ImageProps) {
  return isSignedUrl(props.uri) ? (
    <PrivateImage {...props} />
  ) : (
    <FadingImage key={props.uri} {...props} />
  );
}

/** A photo that fades in over a placeholder. */
export const Photo = memo(function PhotoView({ uri, label, fit = 'cover', onLoad, style }: Props) {
  const styles = useStyles();
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.frame, style]}
    >
      {uri ? (
        <PhotoContent uri={uri} fit={fit} onLoad={onLoad} />
      ) : (
        <Icon name="image" color="textMuted" />
      )}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.neutralSoft,
  },
  // Gives a photo with a white background an edge on a white screen.
  tint: { ...StyleSheet.absoluteFill, backgroundColor: colors.photoTint },
}));
