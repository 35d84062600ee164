import { useWaitingOrderCountsQuery } from '../../data/queries/managedShops';
import { formatCount } from '../../domain/text';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { StatusPill } from './StatusPill';

/** Tells staff how many orders of a managed shop await an answer. */
export function WaitingOrdersPill({ shopId }: { shopId: string }) {
  const query = useWaitingOrderCountsQuery();
  const orderCount = query.data?.get(shopId);
  useRefetchOnFocus(query);
  return orderCount ? (
    <StatusPill tone="warning" icon="clock" label={`${formatCount(orderCount, 'order')} waiting`} />
  ) : null;
}
