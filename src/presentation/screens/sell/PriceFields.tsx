import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useConfig } from '../../../data/queries/config';
import { getCurrencySymbol } from '../../../domain/money';
import { Field } from '../../components/Field';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { createStylesHook, spacing } from '../../theme';
import type { FieldsProps } from './useListingForm';

interface Props extends FieldsProps {
  /** 0 for a sold-out listing, which may be edited without restocking it. */
  minQuantity: number;
  isManaging: boolean;
}

export function PriceFields({ form: { control }, minQuantity, isManaging }: Props) {
  const styles = useStyles();
  const { currency, limits } = useConfig();
  const { field, fieldState } = useController({ control, name: 'quantity' });
  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="price"
        label="Price"
        hint={isManaging ? 'The seller confirms it first.' : undefined}
        placeholder="0.00"
        inputMode="decimal"
        autoComplete="off"
        leading={
          <Text variant="input" color="textMuted">
            {getCurrencySymbol(currency)}
          </Text>
        }
        style={styles.price}
      />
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
  fields: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.md },
  price: isLargeText ? {} : { flex: 1 },
  quantity: isLargeText ? {} : { width: 144 },
}));
