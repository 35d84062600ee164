import { Children, type PropsWithChildren, useEffect, useRef } from 'react';
import { type Role, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createStylesHook, radii, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Leaves the chip before the selected one in view.
const PREVIOUS_CHIP_CLEARANCE = 120;

interface Props {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  role?: Extract<Role, 'button' | 'radio' | 'checkbox'>;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: Props) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls past the screen's gutters, and to the chip at `selectedIndex`. */
export function ChipScroller({
  selectedIndex = 0,
  children,
}: PropsWithChildren<{ selectedIndex?: number }>) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef<number[]>([]);

  useEffect(() => {
    const chipOffset = chipOffsetsRef.current[selectedIndex] ?? 0;
    const x = Math.max(chipOffset - PREVIOUS_CHIP_CLEARANCE, 0);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedIndex, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {Children.map(children, (chip, index) => (
        <View
          onLayout={event => {
            chipOffsetsRef.current[index] = event.nativeEvent.layout.x;
          }}
        >
          {chip}
        </View>
      ))}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: PropsWithChildren) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: isDark ? colors.surface : colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
