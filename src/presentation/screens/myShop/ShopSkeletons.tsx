import { ChipsPlaceholder } from '../../components/Placeholders';
import { RowGroupPlaceholder, Skeleton } from '../../components/Skeleton';
import { EarningsSkeleton } from './EarningsCard';

/** The shop's menu, the state chips and the listings. */
export function InventorySkeleton() {
  return (
    <Skeleton>
      <RowGroupPlaceholder rowCount={2} leading="icon" detailCount={0} />
      <ChipsPlaceholder chipCount={3} />
      <RowGroupPlaceholder rowCount={3} />
    </Skeleton>
  );
}

export function OwnShopSkeleton() {
  return (
    <>
      <EarningsSkeleton />
      <InventorySkeleton />
    </>
  );
}
