import { memo, useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '../theme';
import { Icon } from './Icon';

interface Props {
  uri: string | null | undefined;
  /** Omit it when text beside the photo already describes it. */
  label?: string;
  /** Must give the photo a size. */
  style?: StyleProp<ViewStyle>;
}

function FadingImage({ uri }: { uri: string }) {
  const [hasFailed, setHasFailed] = useState(false);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  if (hasFailed) {
    return <Icon name="image-off" color="textMuted" />;
  }
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Image
        source={{ uri }}
        style={StyleSheet.absoluteFill}
        onLoad={() => opacity.set(withTiming(1, { duration: 180 }))}
        onError={() => setHasFailed(true)}
      />
    </Animated.View>
  );
}

/** A cropped photo that fades in over a placeholder. */
export const Photo = memo(function PhotoView({ uri, label, style }: Props) {
  const styles = useStyles();
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.frame, style]}
    >
      {uri ? <FadingImage key={uri} uri={uri} /> : <Icon name="image" color="textMuted" />}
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
}));
