import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { BRAND_GRADIENT } from '../theme';

/** A view filled with the brand gradient. */
export function BrandGradient({ style, children, ...props }: ViewProps) {
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View style={[styles.container, style]} {...props}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0.1" x2="1" y2="0.9">
              {BRAND_GRADIENT.map((color, index) => (
                <Stop key={color} offset={index / 2} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: BRAND_GRADIENT[1] },
});
