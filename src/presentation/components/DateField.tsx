import { useState } from 'react';
import { Keyboard } from 'react-native';

import { formatDate } from '../../domain/dates';
import { useServices } from '../../services/ServicesContext';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { useInputStyles } from './TextField';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  label: string;
  /** A calendar date as `YYYY-MM-DD`, or an empty string. */
  value: string;
  onChange(date: string): void;
  /** Where the picker opens while `value` is empty. */
  initialDate: string;
  minDate?: string;
  maxDate?: string;
}

export function DateField({
  value,
  onChange,
  initialDate,
  minDate,
  maxDate,
  ...fieldProps
}: Props) {
  const { DatePicker } = useServices();
  const styles = useInputStyles();
  const [isPicking, setIsPicking] = useState(false);
  const valueText = value ? formatDate(value) : 'Choose a date';
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPicking(true);
        }}
        style={[
          styles.box,
          isPicking && styles.focused,
          Boolean(fieldProps.error) && styles.invalid,
        ]}
      >
        <Column flex={1} style={styles.displayedValue}>
          <Text variant="input" color={value ? 'text' : 'textMuted'}>
            {valueText}
          </Text>
        </Column>
        <Icon name="calendar" size={18} color="textMuted" />
      </Touchable>
      {isPicking && (
        <DatePicker
          label={fieldProps.label}
          initialDate={value || initialDate}
          minDate={minDate}
          maxDate={maxDate}
          onCancel={() => setIsPicking(false)}
          onConfirm={date => {
            setIsPicking(false);
            onChange(date);
          }}
        />
      )}
    </Field>
  );
}
