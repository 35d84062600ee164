import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listPageItems, type PagedQuery } from '../../../data/queries/pagination';
import type { OrderSummary } from '../../../domain/orders';
import { PagedList } from '../../components/PagedList';
import { RowsSkeleton, SkeletonLine } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { OrderCard } from './OrderCard';
import { useCommandSheet } from './useCommandSheet';

const SECTION_TITLES: Record<OrderSummary['section'], string> = {
  needs_you: 'Needs you',
  in_progress: 'In progress',
  finished: 'Finished',
};

interface Props {
  query: PagedQuery<OrderSummary>;
  emptyState: ReactElement;
}

/** Orders under their section titles. The server sorts them by section. */
export function OrderList({ query, emptyState }: Props) {
  const { requestCommand, commandSheet } = useCommandSheet();
  const orders = listPageItems(query.data);
  return (
    <>
      <PagedList
        query={query}
        emptyState={emptyState}
        skeleton={
          <>
            <View style={styles.sectionTitle}>
              <SkeletonLine variant="label" width={80} />
            </View>
            <RowsSkeleton />
          </>
        }
        renderItem={({ item: order, index }) => (
          <>
            {order.section !== orders[index - 1]?.section && (
              <Text variant="label" color="textMuted" role="heading" style={styles.sectionTitle}>
                {SECTION_TITLES[order.section]}
              </Text>
            )}
            <OrderCard order={order} onRequest={requestCommand} />
          </>
        )}
      />
      {commandSheet}
    </>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
