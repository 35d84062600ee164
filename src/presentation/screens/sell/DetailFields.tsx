import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useConfig } from '../../../data/queries/config';
import { RowGroup } from '../../components/Card';
import { Field } from '../../components/Field';
import { ListRow } from '../../components/ListRow';
import { FormTextField } from '../../components/TextField';
import { findPickupAddress, type PickupAddresses } from './PickupSheet';
import type { FieldsProps } from './useListingForm';

const ITEM_PROMPTS = {
  size: 'S, 38, one size…',
  description: 'Brand, material, fit and any marks or flaws.',
};
const FOOD_PROMPTS = {
  size: 'Box of 6, 500 g…',
  description: 'Ingredients, allergens and how to store it.',
};

interface Props extends FieldsProps {
  addresses: PickupAddresses;
  onChoosePickup(): void;
}

function formatPickup(addresses: PickupAddresses, selectedId: string): string | undefined {
  const address = findPickupAddress(addresses, selectedId);
  if (address) {
    return `${address.label}, ${address.city}`;
  }
  return addresses && 'Add an address';
}

/** The pickup address and the optional fields, which stay folded until they are needed. */
export function DetailFields({ form, addresses, onChoosePickup }: Props) {
  const { control } = form;
  const { limits } = useConfig();
  const pickup = useController({ control, name: 'pickupAddressId' });
  const isFood = useWatch({ control, name: 'category' }) === 'food';
  const hasText = useWatch({
    control,
    compute: ({ size, description }) => size !== '' || description !== '',
  });
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasText && !isExpanded) {
    setIsExpanded(true);
  }
  const areFieldsShown = isExpanded || isFood;
  const prompts = isFood ? FOOD_PROMPTS : ITEM_PROMPTS;
  return (
    <>
      <Field error={pickup.fieldState.error?.message}>
        <RowGroup isOutlined>
          <ListRow
            icon="map-pin"
            label="Pickup"
            value={formatPickup(addresses, pickup.field.value)}
            onPress={onChoosePickup}
          />
          {!areFieldsShown && (
            <ListRow
              icon="text-align-start"
              label="Size and description"
              value="Optional"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </RowGroup>
      </Field>
      {areFieldsShown && (
        <>
          <FormTextField
            control={control}
            name="size"
            label="Size"
            placeholder={prompts.size}
            autoComplete="off"
            // She opened the section herself, so the keyboard brings it into view.
            autoFocus={!hasText && !isFood}
          />
          <FormTextField
            control={control}
            name="description"
            label="Description"
            placeholder={prompts.description}
            hint={isFood ? 'Name any allergens, such as nuts, milk, eggs or gluten.' : undefined}
            multiline
            characterLimit={limits.maxDescriptionLength}
          />
        </>
      )}
    </>
  );
}
