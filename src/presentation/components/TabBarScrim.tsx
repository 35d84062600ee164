import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { useTabBarOffset } from '../hooks/useBottomClearance';
import { sizes, spacing } from '../theme';
import { VerticalFade } from './VerticalFade';

const STOPS = [
  { offset: 0, opacity: 0 },
  { offset: 0.15, opacity: 1 },
];

/** Fades a tab's content into `color` before it passes under the floating tab bar. */
export function TabBarScrim({ color }: { color: string }) {
  const height = useTabBarOffset() + sizes.tabBar + spacing.sm;
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isInTab && <VerticalFade color={color} stops={STOPS} style={[styles.scrim, { height }]} />;
}

const styles = StyleSheet.create({ scrim: { position: 'absolute', left: 0, right: 0, bottom: 0 } });
