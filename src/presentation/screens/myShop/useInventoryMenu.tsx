import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getErrorMessage } from '../../../data/api/ApiError';
import { useIsOnline } from '../../../data/api/connection';
import { useFormatMoney } from '../../../data/queries/config';
import { useListingStateMutation } from '../../../data/queries/selling';
import {
  type InventoryAction,
  type InventoryItem,
  listInventoryActions,
} from '../../../domain/inventory';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { useShowToast } from '../../components/Toast';
import { useVerificationGate } from '../../hooks/useVerificationGate';
import { DeleteListingSheet } from './DeleteListingSheet';
import { RestockSheet } from './RestockSheet';
import { usePriceDecision } from './usePriceDecision';

const STATE_CHANGE_MESSAGES = { pause: 'Paused. Buyers can’t see it.', resume: 'Back on sale.' };

/** The menu of a row among `items`, and the sheets that it leads to, which the caller renders. */
export function useInventoryMenu(items: InventoryItem[], isOwner: boolean) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const formatMoney = useFormatMoney();
  const runIfVerified = useVerificationGate();
  const isOnline = useIsOnline();
  const { mutateAsync: changeState } = useListingStateMutation();
  const { decidePrice } = usePriceDecision();
  const [selectedItem, setSelectedItem] = useState<InventoryItem | null>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'restock' | 'delete' | null>(null);

  function openMenu(rowItem: InventoryItem) {
    setSelectedItem(rowItem);
    setOpenSheet('menu');
  }

  if (!selectedItem) {
    return { openMenu, sheets: null };
  }
  // A refetch updates an open sheet, which outlives the row if the listing changes state.
  const item = items.find(({ id }) => id === selectedItem.id) ?? selectedItem;
  const closeSheet = () => setOpenSheet(null);
  const openRestockSheet = () => runIfVerified(() => setOpenSheet('restock'));

  function runStateChange(action: 'pause' | 'resume') {
    changeState({ listingId: item.id, action }).then(
      () => showToast(STATE_CHANGE_MESSAGES[action]),
      error => showToast(getErrorMessage(error)),
    );
  }

  const actions: Record<InventoryAction, SheetAction> = {
    publish: {
      label: `Publish at ${formatMoney(item.proposedPriceMinor ?? item.priceMinor)}`,
      icon: 'check',
      onPress: () => runIfVerified(() => decidePrice(item, 'confirm')),
    },
    changeDate: { label: 'Set a new date', icon: 'calendar', onPress: openRestockSheet },
    restock: { label: 'Restock', icon: 'package-plus', onPress: openRestockSheet },
    resume: {
      label: 'Resume',
      icon: 'play',
      onPress: () => runIfVerified(() => runStateChange('resume')),
    },
    edit: {
      label: 'Edit',
      icon: 'pencil',
      onPress: () =>
        runIfVerified(() => navigation.navigate('ListingForm', { listingId: item.id })),
    },
    pause: {
      label: 'Pause',
      icon: 'pause',
      description: isOwner ? undefined : 'Only the seller can resume it.',
      onPress: () => runStateChange('pause'),
    },
    delete: {
      label: 'Delete',
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  };
  const menuActions = listInventoryActions(item, isOwner).map(name =>
    isOnline || name === 'edit'
      ? actions[name]
      : { ...actions[name], isDisabled: true, description: 'Needs a connection.' },
  );
  const sheets = (
    <>
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={item.title}
        actions={menuActions}
      />
      <RestockSheet item={item} isOpen={openSheet === 'restock'} onClose={closeSheet} />
      <DeleteListingSheet
        item={item}
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        onPause={() => runStateChange('pause')}
      />
    </>
  );
  return { openMenu, sheets };
}
