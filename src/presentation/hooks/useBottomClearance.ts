import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

/** Returns the distance from the bottom of the screen to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - spacing.sm, spacing.md);
}

/** Returns the padding that keeps scrolled content clear of the tab bar and home indicator. */
export function useBottomClearance(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarTop = useTabBarOffset() + sizes.tabBar;
  const { bottom } = useSafeAreaInsets();
  return (isInTab ? tabBarTop : bottom) + spacing.lg;
}
