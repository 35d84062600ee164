import { useController, useWatch } from 'react-hook-form';

import { useConfig } from '../../../data/queries/config';
import { getDefaultCondition } from '../../../domain/listingForm';
import {
  CATEGORIES,
  type Category,
  CATEGORY_LABELS,
  CONDITION_LABELS,
} from '../../../domain/listings';
import { Chip, ChipGroup } from '../../components/Chip';
import { Field } from '../../components/Field';
import { FormPhotosField } from '../../components/photos/FormPhotosField';
import { PrepDateField } from '../../components/PrepDateField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FormTextField } from '../../components/TextField';
import type { FieldsProps } from './useListingForm';

function CategoryField({ form }: FieldsProps) {
  const { field, fieldState } = useController({ control: form.control, name: 'category' });

  function selectCategory(category: Category) {
    field.onChange(category);
    const condition = getDefaultCondition(category);
    if (condition && (category === 'food' || !form.getValues('condition'))) {
      form.setValue('condition', condition, { shouldValidate: true });
    }
  }

  return (
    <Field label="Category" error={fieldState.error?.message}>
      <ChipGroup>
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            label={CATEGORY_LABELS[category]}
            isSelected={category === field.value}
            onPress={() => selectCategory(category)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

function FoodDateField({ form: { control } }: FieldsProps) {
  const category = useWatch({ control, name: 'category' });
  const { field, fieldState } = useController({ control, name: 'prepDate' });
  return category === 'food' ? (
    <PrepDateField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  ) : null;
}

function ConditionField({ form: { control } }: FieldsProps) {
  const { field, fieldState } = useController({ control, name: 'condition' });
  // Choosing Food sets the condition, and food is never pre-loved.
  if (useWatch({ control, name: 'category' }) === 'food' && field.value === 'new') {
    return null;
  }
  return (
    <Field label="Condition" error={fieldState.error?.message}>
      <SegmentedControl
        role="radio"
        options={CONDITION_LABELS}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

/** The fields that say what the item is. Each subscribes to its own value only. */
export function ItemFields({ form }: FieldsProps) {
  return (
    <>
      <FormPhotosField
        control={form.control}
        name="photos"
        maxCount={useConfig().limits.maxListingPhotoCount}
        subject="your item"
        hasCover
      />
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Name your item"
        autoComplete="off"
        isWrapping
        enterKeyHint="done"
      />
      <CategoryField form={form} />
      <FoodDateField form={form} />
      <ConditionField form={form} />
    </>
  );
}
