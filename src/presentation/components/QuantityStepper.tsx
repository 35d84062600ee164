import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { convertDigitsToAscii } from '../../domain/text';
import { createStylesHook, radii, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { useInputComponent } from './TextField';

interface Props {
  value: number;
  min?: number;
  max: number;
  onChange(value: number): void;
  /** Also lets the member type the number. */
  isEditable?: boolean;
}

function QuantityInput({ value, min, max, onChange }: Required<Omit<Props, 'isEditable'>>) {
  const Input = useInputComponent();
  // The value that was current when she emptied the input.
  const [clearedValue, setClearedValue] = useState<number | null>(null);

  function changeText(text: string) {
    const digits = convertDigitsToAscii(text).replace(/\D/g, '');
    setClearedValue(digits === '' ? value : null);
    if (digits !== '') {
      onChange(Math.min(Math.max(Number(digits), min), max));
    }
  }

  return (
    <Input
      aria-label="Quantity"
      inputMode="numeric"
      allowFontScaling={false}
      selectTextOnFocus
      value={clearedValue === value ? '' : String(value)}
      onChangeText={changeText}
      onBlur={() => setClearedValue(null)}
      style={useStyles().input}
    />
  );
}

export function QuantityStepper({ value, min = 1, max, onChange, isEditable }: Props) {
  function stepTo(nextValue: number) {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`Quantity ${nextValue}`);
  }

  return (
    <Row justify="space-between" style={useStyles().stepper}>
      <IconButton
        icon="minus"
        label="Decrease quantity"
        isDisabled={value <= min}
        onPress={() => stepTo(value - 1)}
      />
      {isEditable ? (
        <QuantityInput value={value} min={min} max={max} onChange={onChange} />
      ) : (
        <Text variant="bodyStrong">{value}</Text>
      )}
      <IconButton
        icon="plus"
        label="Increase quantity"
        isDisabled={value >= max}
        onPress={() => stepTo(value + 1)}
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, typography }) => ({
  stepper: {
    minWidth: 128,
    minHeight: sizes.input,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flexGrow: 1,
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    fontFamily: typography.bodyStrong.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
}));
