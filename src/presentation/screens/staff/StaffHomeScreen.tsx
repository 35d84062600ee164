import { useIsFocused } from '@react-navigation/native';

import { useStaffQueuesQuery } from '../../../data/queries/staff';
import { RowGroup } from '../../components/Card';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { StatusPill } from '../../components/StatusPill';
import type { ScreenProps } from '../../navigation/routes';
import { OldestClaims } from './OldestClaims';
import { QueueTiles, StaffHomeSkeleton } from './QueueTiles';

export function StaffHomeScreen({ navigation }: ScreenProps<'StaffHome'>) {
  const query = useStaffQueuesQuery({ isPolling: useIsFocused() });
  return (
    <QueryScreen query={query} title="Staff" skeleton={<StaffHomeSkeleton />}>
      {counts => (
        <Screen header={<Header title="Staff" />} background="grouped" onRefresh={query.refetch}>
          <QueueTiles counts={counts} />
          <RowGroup>
            <ListRow
              icon="triangle-alert"
              label="Order alerts"
              trailing={
                counts.orderAlerts > 0 && (
                  <StatusPill
                    label={`${counts.orderAlerts.toLocaleString()} open`}
                    tone="warning"
                  />
                )
              }
              onPress={() => navigation.navigate('OrderAlerts')}
            />
            <ListRow
              icon="search"
              label="Find a listing"
              onPress={() => navigation.navigate('StaffListingSearch')}
            />
          </RowGroup>
          <OldestClaims openCount={counts.claims} />
        </Screen>
      )}
    </QueryScreen>
  );
}
