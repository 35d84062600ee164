import { getErrorMessage } from '../../../data/api/ApiError';
import { useFormatMoney } from '../../../data/queries/config';
import { usePriceDecisionMutation } from '../../../data/queries/selling';
import type { InventoryItem } from '../../../domain/inventory';
import { useShowToast } from '../../components/Toast';

/** Confirms or declines the price that a row shows, and reports the result. */
export function usePriceDecision() {
  const showToast = useShowToast();
  const formatMoney = useFormatMoney();
  const { mutateAsync, isPending, variables } = usePriceDecisionMutation();

  function decidePrice(item: InventoryItem, decision: 'confirm' | 'decline') {
    const priceMinor = item.proposedPriceMinor ?? item.priceMinor;
    const messages = {
      confirm: `${item.title} is now ${formatMoney(priceMinor)}.`,
      decline:
        item.state === 'draft'
          ? 'Declined. It stays in Drafts.'
          : `Declined. The price stays ${formatMoney(item.priceMinor)}.`,
    };
    mutateAsync({ listingId: item.id, decision, priceMinor }).then(
      () => showToast(messages[decision]),
      error => showToast(getErrorMessage(error)),
    );
  }

  return { decidePrice, pendingDecision: isPending ? variables.decision : undefined };
}
