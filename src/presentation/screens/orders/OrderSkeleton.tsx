import {
  AmountsPlaceholder,
  NoticePlaceholder,
  TimelinePlaceholder,
} from '../../components/Placeholders';
import { RowGroupPlaceholder, Skeleton } from '../../components/Skeleton';

export function OrderSkeleton() {
  return (
    <Skeleton>
      <NoticePlaceholder />
      <RowGroupPlaceholder detailCount={2} />
      <TimelinePlaceholder stepCount={5} />
      <AmountsPlaceholder />
    </Skeleton>
  );
}
