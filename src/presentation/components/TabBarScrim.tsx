import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTabBarOffset } from '../hooks/useBottomClearance';
import { sizes, spacing } from '../theme';

/** Fades a tab's content into `color` before it passes under the floating tab bar. */
export function TabBarScrim({ color }: { color: string }) {
  const gradientId = useId().replace(/\W/g, '');
  const height = useTabBarOffset() + sizes.tabBar + spacing.md;
  if (useContext(BottomTabBarHeightContext) === undefined) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.scrim, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={color} stopOpacity={0} />
            <Stop offset={0.25} stopColor={color} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
