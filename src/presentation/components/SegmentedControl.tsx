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
  const unselectedColor = value === null ? 'text' : 'textMuted';
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} style={styles.track}>
      {(Object.keys(options) as Value[]).map((option, index) => {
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
                value === null && index > 0 && styles.divided,
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant="barLabel"
                color={isSelected ? 'onPrimary' : unselectedColor}
                align="center"
              >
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
  // Without a selection, an undivided track would look disabled.
  divided: {
    marginVertical: spacing.xs,
    marginLeft: -spacing.xs / 2,
    paddingVertical: 0,
    borderRadius: 0,
    borderLeftWidth: 1,
    borderColor: colors.controlBorder,
  },
  selected: { backgroundColor: colors.primary },
}));
