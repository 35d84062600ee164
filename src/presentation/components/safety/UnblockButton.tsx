import { getErrorMessage } from '../../../data/api/ApiError';
import { useIsOnline } from '../../../data/api/connection';
import { useUnblockMutation } from '../../../data/queries/blocks';
import { Button } from '../Button';
import { useShowToast } from '../Toast';

export function UnblockButton({ blockId, name }: { blockId: string; name: string }) {
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const mutation = useUnblockMutation();
  return (
    <Button
      label="Unblock"
      accessibilityLabel={`Unblock ${name}`}
      variant="secondary"
      size="compact"
      isBusy={mutation.isPending}
      isDisabled={!isOnline}
      onPress={() =>
        mutation.mutate(blockId, {
          onSuccess: () => showToast(`${name} is unblocked.`),
          onError: error => showToast(getErrorMessage(error)),
        })
      }
    />
  );
}
