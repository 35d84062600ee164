import { useNavigation } from '@react-navigation/native';

import { useStaffQueuesQuery } from '../../../data/queries/staff';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

export function StaffAreaRow() {
  const navigation = useNavigation();
  const query = useStaffQueuesQuery({ isPolling: false });
  const waitingCount = Object.values<number>(query.data ?? {}).reduce(
    (sum, count) => sum + count,
    0,
  );
  useRefetchOnFocus(query);
  return (
    <RowGroup>
      <ListRow
        icon="clipboard-check"
        label="Staff area"
        value={waitingCount > 0 ? `${waitingCount.toLocaleString()} waiting` : undefined}
        onPress={() => navigation.navigate('StaffHome')}
      />
    </RowGroup>
  );
}
