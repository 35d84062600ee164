import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  useManagedShopsQuery,
  useWaitingOrderCountsQuery,
} from '../../../data/queries/managedShops';
import { formatCount } from '../../../domain/text';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { ScreenFrame } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { RowsSkeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { spacing, useTheme } from '../../theme';
import { ActiveShopCard, RequestCard, RequestsSkeleton } from './ShopCards';

export function ManagedShopsScreen({ navigation }: ScreenProps<'ManagedShops'>) {
  const [section, setSection] = useState<'requested' | 'active'>('requested');
  const orderCounts = [...(useWaitingOrderCountsQuery().data?.values() ?? [])];
  const orderCount = orderCounts.reduce((sum, count) => sum + count, 0);
  const orderLabel = useTheme().isLargeText ? orderCount : formatCount(orderCount, 'order');
  const sectionLabels = {
    requested: 'Requests',
    active: orderCount > 0 ? `Managed · ${orderLabel}` : 'Managed',
  };
  const emptyState =
    section === 'requested' ? (
      <EmptyState
        icon="check"
        tone="success"
        title="No requests waiting"
        message="New requests appear here, oldest first."
        action={{ label: 'See managed shops', onPress: () => setSection('active') }}
      />
    ) : (
      <EmptyState
        icon="store"
        title="No managed shops yet"
        message="A shop appears here once its request is approved."
        action={{ label: 'Back to Staff', onPress: navigation.goBack }}
      />
    );
  return (
    <ScreenFrame header={<Header title="Managed shops" />} background="grouped">
      <View style={styles.sections}>
        <SegmentedControl options={sectionLabels} value={section} onChange={setSection} />
      </View>
      <PagedList
        key={section}
        query={useManagedShopsQuery(section)}
        emptyState={emptyState}
        skeleton={
          section === 'requested' ? <RequestsSkeleton /> : <RowsSkeleton leading="avatar" />
        }
        renderItem={({ item }) =>
          section === 'requested' ? (
            <RequestCard key={item.id} shop={item} />
          ) : (
            <ActiveShopCard shop={item} />
          )
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
