import type { PropsWithChildren } from 'react';

import { RowGroup } from '../../components/Card';
import {
  RowGroupSkeleton,
  RowPlaceholder,
  Skeleton,
  SkeletonBlock,
} from '../../components/Skeleton';
import { Row } from '../../components/Stack';
import { radii } from '../../theme';
import { EarningsSkeleton } from './EarningsCard';

/** `children`, then the state chips and the listings. */
function InventorySkeleton({ children }: PropsWithChildren) {
  return (
    <>
      <Skeleton>
        {children}
        <Row gap="sm">
          {Array.from({ length: 4 }, (_, index) => (
            <SkeletonBlock key={index} width="22%" height={38} radius={radii.pill} />
          ))}
        </Row>
      </Skeleton>
      <RowGroupSkeleton rowCount={3} />
    </>
  );
}

export function OwnShopSkeleton() {
  return (
    <>
      <EarningsSkeleton />
      <InventorySkeleton>
        <RowGroup>
          <RowPlaceholder leading="icon" />
          <RowPlaceholder leading="icon" />
        </RowGroup>
      </InventorySkeleton>
    </>
  );
}

export function ManagedShopSkeleton() {
  return (
    <InventorySkeleton>
      <SkeletonBlock height={34} radius={radii.thumbnail} />
      <RowGroup>
        <RowPlaceholder leading="icon" />
      </RowGroup>
    </InventorySkeleton>
  );
}
