import type { UseFormReturn } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';

import type { AddressValues } from '../../../domain/addresses';
import { useTheme } from '../../theme';
import { Column, Row } from '../Stack';
import { FormTextField } from '../TextField';

export function AddressFields({ form }: { form: UseFormReturn<AddressValues> }) {
  const { control, setFocus } = form;
  const { isLargeText } = useTheme();
  const CityLayout = isLargeText ? Column : Row;
  const focusNext = (name: keyof AddressValues) =>
    ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(name),
    }) as const;
  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label="Address name"
        placeholder="Home or Work"
        autoCapitalize="words"
        {...focusNext('line1')}
      />
      <FormTextField
        control={control}
        name="line1"
        label="Street address"
        autoComplete="street-address"
        isWrapping
        autoCapitalize="words"
        {...focusNext('city')}
      />
      <CityLayout gap={isLargeText ? 'lg' : 'md'} align="stretch">
        <FormTextField
          control={control}
          name="city"
          label="City"
          autoComplete={Platform.select({ android: 'postal-address-locality' })}
          textContentType="addressCity"
          autoCapitalize="words"
          style={!isLargeText && styles.city}
          {...focusNext('postcode')}
        />
        <FormTextField
          control={control}
          name="postcode"
          label="Postcode"
          autoComplete="postal-code"
          autoCapitalize="characters"
          autoCorrect={false}
          style={!isLargeText && styles.postcode}
          {...focusNext('phone')}
        />
      </CityLayout>
      <FormTextField
        control={control}
        name="phone"
        label="Phone number"
        hint="Only the courier sees your street address and phone number."
        autoComplete="tel"
        inputMode="tel"
      />
    </>
  );
}

const styles = StyleSheet.create({ city: { flex: 3 }, postcode: { flex: 2 } });
