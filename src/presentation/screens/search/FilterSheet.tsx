import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useConfig } from '../../../data/queries/config';
import {
  CATEGORIES,
  type Category,
  CATEGORY_LABELS,
  CONDITION_LABELS,
} from '../../../domain/listings';
import { getCurrencySymbol } from '../../../domain/money';
import {
  createFilterFormValues,
  createFilterSchema,
  type SearchFilters,
} from '../../../domain/search';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { SheetFooter } from '../../components/SheetFooter';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';

const CONDITION_OPTIONS = { any: 'Any', ...CONDITION_LABELS };

interface FormProps {
  filters: SearchFilters;
  onApply(filters: SearchFilters): void;
}

function FilterForm({ filters, onApply }: FormProps) {
  const { currency, limits } = useConfig();
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: createFilterFormValues(filters),
    resolver: zodResolver(createFilterSchema(limits)),
  });
  const categoryField = useController({ control, name: 'category' }).field;
  const conditionField = useController({ control, name: 'condition' }).field;
  const applyFilters = handleSubmit(values => onApply(values));
  const priceProps = {
    control,
    inputMode: 'decimal',
    placeholder: 'Any',
    leading: <Text color="textMuted">{getCurrencySymbol(currency)}</Text>,
    style: styles.priceField,
  } as const;

  function toggleCategory(category: Category) {
    const selected = categoryField.value;
    categoryField.onChange(
      selected.includes(category)
        ? selected.filter(other => other !== category)
        : [...selected, category],
    );
  }

  return (
    <>
      <Field label="Category">
        <ChipGroup>
          {CATEGORIES.map(category => (
            <Chip
              key={category}
              role="checkbox"
              label={CATEGORY_LABELS[category]}
              isSelected={categoryField.value.includes(category)}
              onPress={() => toggleCategory(category)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label="Condition">
        <SegmentedControl
          role="radio"
          options={CONDITION_OPTIONS}
          value={conditionField.value}
          onChange={conditionField.onChange}
        />
      </Field>
      <Row gap="md" align="flex-start">
        <FormTextField name="minPrice" label="Lowest price" {...priceProps} />
        <FormTextField name="maxPrice" label="Highest price" {...priceProps} />
      </Row>
      <FormTextField
        control={control}
        name="city"
        label="City"
        placeholder="Anywhere"
        autoCapitalize="words"
        textContentType="addressCity"
        enterKeyHint="search"
        onSubmitEditing={applyFilters}
      />
      <SheetFooter submitCount={formState.submitCount}>
        <Row gap="sm" isWrapping>
          <Button
            label="Reset"
            variant="secondary"
            onPress={() => reset(createFilterFormValues({}))}
            style={styles.resetButton}
          />
          <Button label="Show results" onPress={applyFilters} style={styles.applyButton} />
        </Row>
      </SheetFooter>
    </>
  );
}

interface Props extends FormProps {
  isOpen: boolean;
  onClose(): void;
}

export function FilterSheet({ isOpen, onClose, ...formProps }: Props) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Filters">
      <FilterForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  priceField: { flex: 1 },
  resetButton: { flexGrow: 1 },
  applyButton: { flexGrow: 2 },
});
