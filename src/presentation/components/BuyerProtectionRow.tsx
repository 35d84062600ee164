import { useNavigation } from '@react-navigation/native';

import { ListRow } from './ListRow';

/** The row that opens the buyer protection guide. Put it in a `RowGroup`. */
export function BuyerProtectionRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="shield-check"
      label="How buyer protection works"
      onPress={() => navigation.navigate('BuyerProtection')}
    />
  );
}
