import { createStylesHook, radii, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  value: number;
  min?: number;
  max: number;
  onChange(value: number): void;
}

export function QuantityStepper({ value, min = 1, max, onChange }: Props) {
  return (
    <Row justify="space-between" style={useStyles().stepper}>
      <IconButton
        icon="minus"
        label="Decrease quantity"
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="bodyStrong" aria-live="polite">
        {value}
      </Text>
      <IconButton
        icon="plus"
        label="Increase quantity"
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stepper: {
    minWidth: 128,
    minHeight: sizes.input,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
