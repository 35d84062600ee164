import { useNavigation } from '@react-navigation/native';

import { useMyShopQuery } from '../../../data/queries/myShop';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

/** Leads a seller to the payout account when a payout cannot be sent without her. */
export function PayoutAccountPrompt({ hasFailed }: { hasFailed: boolean }) {
  const navigation = useNavigation();
  const isAccountMissing = useMyShopQuery().data?.payoutAccountLastFour === null;
  return hasFailed || isAccountMissing ? (
    <RowGroup>
      <ListRow
        icon="landmark"
        label={isAccountMissing ? 'Add a payout account' : 'Change payout account'}
        description="We keep your money safe until you do."
        onPress={() => navigation.navigate('PayoutAccount')}
      />
    </RowGroup>
  ) : null;
}
