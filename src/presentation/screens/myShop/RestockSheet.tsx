import { useState } from 'react';

import { getErrorCode, getErrorMessage } from '../../../data/api/ApiError';
import { useIsOnline } from '../../../data/api/connection';
import { useConfig, useFormatMoney } from '../../../data/queries/config';
import { useRestockMutation } from '../../../data/queries/selling';
import type { InventoryItem } from '../../../domain/inventory';
import { buildPrepDateFields, findPrepDateError, getRelativeDate } from '../../../domain/prepDate';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Field } from '../../components/Field';
import { ItemRow } from '../../components/ItemRow';
import { OfflineHint } from '../../components/Offline';
import { PrepDateField } from '../../components/PrepDateField';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Sheet } from '../../components/Sheet';
import { SheetFooter } from '../../components/SheetFooter';
import { useShowToast } from '../../components/Toast';

interface Props {
  item: InventoryItem;
  isOpen: boolean;
  onClose(): void;
}

function RestockForm({ item, onClose }: Omit<Props, 'isOpen'>) {
  const showToast = useShowToast();
  const formatMoney = useFormatMoney();
  const isOnline = useIsOnline();
  const restocking = useRestockMutation(item.id);
  const [chosenQuantity, setChosenQuantity] = useState<number | null>(null);
  const [prepDate, setPrepDate] = useState(
    item.prepDate && !findPrepDateError(item.prepDate) ? item.prepDate : getRelativeDate(0),
  );
  // Until she chooses a quantity it follows the stock, so a sale in the meantime is not undone.
  const quantity = chosenQuantity ?? Math.max(item.quantity, 1);
  const isFood = item.category === 'food';
  const isOnSale = item.state === 'active';

  function restockListing() {
    const dateFields = isFood && buildPrepDateFields(prepDate);
    restocking.mutate(
      { quantity, expectedQuantity: item.quantity, ...dateFields },
      {
        onSuccess: () => {
          showToast(isOnSale ? 'Changes saved.' : 'Back on sale.');
          onClose();
        },
        onError: error => {
          // The listing may have moved to another state, so she starts again from the fresh list.
          if (getErrorCode(error) === 'quantity_changed') {
            showToast(getErrorMessage(error));
            onClose();
          }
        },
      },
    );
  }

  return (
    <>
      <ItemRow
        photoUrl={item.thumbnailUrl}
        title={item.title}
        subtitle={formatMoney(item.priceMinor)}
      />
      {isFood && (
        <PrepDateField
          value={prepDate}
          onChange={setPrepDate}
          error={findPrepDateError(prepDate)}
        />
      )}
      <Field label="Quantity">
        <QuantityStepper
          isEditable
          value={quantity}
          max={useConfig().limits.maxQuantity}
          onChange={setChosenQuantity}
        />
      </Field>
      <SheetFooter>
        <ErrorNotice error={restocking.error} />
        <OfflineHint />
        <Button
          label={isOnSale ? 'Save' : 'Put back on sale'}
          isBusy={restocking.isPending || restocking.isSuccess}
          isDisabled={!isOnline}
          onPress={restockListing}
        />
      </SheetFooter>
    </>
  );
}

/** Sets the stock and, for food, the date, and puts the listing on sale in the same step. */
export function RestockSheet({ item, isOpen, onClose }: Props) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={item.quantity === 0 ? 'Restock' : 'Set a new date'}
    >
      <RestockForm item={item} onClose={onClose} />
    </Sheet>
  );
}
