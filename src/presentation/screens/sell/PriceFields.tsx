import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useConfig } from '../../../data/queries/config';
import { getCurrencySymbol } from '../../../domain/money';
import { groupPriceDigits } from '../../../domain/price';
import { Field } from '../../components/Field';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { createStylesHook, spacing } from '../../theme';
import type { FieldsProps } from './useListingForm';

interface Props extends FieldsProps {
  /** 0 for a sold-out listing, which may be edited without restocking it. */
  minQuantity: number;
  isManaging: boolean;
}

/** Its digits are grouped only while it is not being edited. */
function PriceField({ form: { control }, isManaging }: Omit<Props, 'minQuantity'>) {
  const { field, fieldState } = useController({ control, name: 'price' });
  const [isEditing, setIsEditing] = useState(false);
  return (
    <TextField
      ref={field.ref}
      label="Price"
      value={isEditing ? field.value : groupPriceDigits(field.value)}
      onChangeText={field.onChange}
      onFocus={() => setIsEditing(true)}
      onBlur={() => {
        setIsEditing(false);
        field.onBlur();
      }}
      error={fieldState.error?.message}
      hint={isManaging ? 'The seller confirms it first.' : undefined}
      placeholder="0.00"
      inputMode="decimal"
      // Ungrouping the digits on focus would otherwise shift the caret.
      selectTextOnFocus
      autoComplete="off"
      leading={
        <Text variant="input" color="textMuted">
          {getCurrencySymbol(useConfig().currency)}
        </Text>
      }
      style={useStyles().price}
    />
  );
}

export function PriceFields({ form, minQuantity, isManaging }: Props) {
  const styles = useStyles();
  const { limits } = useConfig();
  const { field, fieldState } = useController({ control: form.control, name: 'quantity' });
  return (
    <View style={styles.fields}>
      <PriceField form={form} isManaging={isManaging} />
      <Field label="Quantity" error={fieldState.error?.message} style={styles.quantity}>
        <QuantityStepper
          isEditable
          value={field.value}
          min={minQuantity}
          max={limits.maxQuantity}
          onChange={field.onChange}
        />
      </Field>
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  fields: {
    flexDirection: isLargeText ? 'column' : 'row',
    gap: isLargeText ? spacing.lg : spacing.md,
  },
  price: isLargeText ? {} : { flex: 1 },
  quantity: isLargeText ? {} : { width: 144 },
}));
