import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { BrandGradient } from '../components/BrandGradient';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTabBarOffset } from '../hooks/useBottomClearance';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { createStylesHook, radii, shadows, sizes, spacing } from '../theme';

const TAB_ICONS: Record<string, IconName> = {
  Home: 'house',
  Orders: 'package',
  Messages: 'message-circle',
  Profile: 'user',
};

/** The floating capsule. A tab's `tabBarBadge` option is its count. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View
      role="tablist"
      style={[styles.bar, isNarrowScreen && styles.narrowBar, { bottom: useTabBarOffset() }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        const badgeCount = Number(descriptors[key].options.tabBarBadge ?? 0);

        function selectTab() {
          const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!event.defaultPrevented) {
            navigation.navigate(name);
          }
        }

        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? `${name}, ${badgeCount} waiting` : name}
            onPress={selectTab}
            style={[styles.tab, isSelected && !isNarrowScreen && styles.selectedTab]}
          >
            <View style={styles.icon}>
              {isSelected && isNarrowScreen && <View style={styles.selectedIcon} />}
              {name === 'Sell' ? (
                <BrandGradient style={[styles.icon, styles.sellIcon]}>
                  <Icon name="plus" size={18} color="onBrand" />
                </BrandGradient>
              ) : (
                <Icon name={TAB_ICONS[name]} color={color} />
              )}
              {badgeCount > 0 && (
                <View style={styles.badge}>
                  <Text variant="tabLabel" color="onBrand">
                    {badgeCount > 9 ? '9+' : badgeCount}
                  </Text>
                </View>
              )}
            </View>
            <Text
              variant={isNarrowScreen ? 'narrowTabLabel' : 'tabLabel'}
              color={color}
              numberOfLines={1}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: isDark ? colors.border : colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  narrowBar: { left: spacing.sm, right: spacing.sm },
  // The label is nearly as wide as its tab, so the highlight surrounds only the icon.
  selectedIcon: {
    position: 'absolute',
    width: 46,
    height: 28,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  selectedTab: { backgroundColor: colors.primarySoft },
  icon: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center' },
  sellIcon: { borderRadius: radii.pill },
  badge: {
    position: 'absolute',
    top: -3,
    left: 17,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
