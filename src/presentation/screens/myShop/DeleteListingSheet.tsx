import { getErrorCode, getErrorMessage } from '../../../data/api/ApiError';
import { useDeleteListingMutation } from '../../../data/queries/selling';
import type { InventoryItem } from '../../../domain/inventory';
import { LISTING_EDIT_DRAFT_PREFIX } from '../../../domain/listingForm';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useShowToast } from '../../components/Toast';
import { useDeleteDraft } from '../../hooks/useDeleteDraft';

interface Props {
  item: InventoryItem;
  isOpen: boolean;
  onClose(): void;
  onPause(): void;
}

/** Confirms a deletion, and offers to pause a listing that open orders keep from being deleted. */
export function DeleteListingSheet({ item, isOpen, onClose, onPause }: Props) {
  const showToast = useShowToast();
  const deletion = useDeleteListingMutation(item.id);
  const deleteEditDraft = useDeleteDraft(LISTING_EDIT_DRAFT_PREFIX + item.id);
  const canPauseInstead =
    getErrorCode(deletion.error) === 'listing_has_open_orders' && item.state !== 'paused';

  function closeSheet() {
    deletion.reset();
    onClose();
  }

  function deleteListing() {
    deletion.mutate(undefined, {
      onSuccess: () => {
        deleteEditDraft();
        showToast('Listing deleted.');
        closeSheet();
      },
    });
  }

  if (canPauseInstead) {
    return (
      <ConfirmSheet
        isOpen={isOpen}
        onClose={closeSheet}
        icon="pause"
        title={`Pause “${item.title}” instead?`}
        message={getErrorMessage(deletion.error)}
        confirmLabel="Pause listing"
        onConfirm={() => {
          closeSheet();
          onPause();
        }}
      />
    );
  }
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      icon="trash-2"
      tone="danger"
      title="Delete this listing?"
      message={`“${item.title}” will be removed for good. Past orders keep their details.`}
      confirmLabel="Delete listing"
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={deleteListing}
    />
  );
}
