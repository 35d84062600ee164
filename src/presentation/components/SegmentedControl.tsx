import { View } from 'react-native';

import { createStylesHook, radii, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: NoInfer<Value> | null;
  onChange(value: NoInfer<Value>): void;
  /** `tab` switches the content below, and `radio` sets a form value. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  role = 'tab',
}: Props<Value>) {
  const styles = useStyles();
  const idleColor = value === null ? 'text' : 'textMuted';
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} style={styles.track}>
      {(Object.keys(options) as Value[]).map(option => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role={role}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                value === null && styles.unchosen,
                isSelected && styles.selected,
              ]}
            >
              <Text variant="barLabel" color={isSelected ? 'onPrimary' : idleColor} align="center">
                {options[option]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  track: {
    flexDirection: 'row',
    columnGap: spacing.xs,
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.neutralSoft,
  },
  target: {
    flexGrow: 1,
    flexBasis: isLargeText ? 'auto' : 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.input - 3,
  },
  // Without a selection, the bare track would look disabled.
  unchosen: { backgroundColor: colors.card },
  selected: { backgroundColor: colors.primary },
}));
