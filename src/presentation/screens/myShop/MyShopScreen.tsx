import { useEarningsQuery } from '../../../data/queries/earnings';
import { useManagedShopQuery } from '../../../data/queries/managedShops';
import { useMyShopQuery } from '../../../data/queries/myShop';
import { formatCount } from '../../../domain/text';
import { RowGroup } from '../../components/Card';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { ManagingBar, ManagingBarSkeleton } from '../../components/ManagingBar';
import { QueryScreen } from '../../components/QueryScreen';
import { ScreenFrame } from '../../components/Screen';
import { WaitingOrdersPill } from '../../components/WaitingOrdersPill';
import type { ScreenProps } from '../../navigation/routes';
import { EarningsCard } from './EarningsCard';
import { InventoryList } from './InventoryList';
import { ManagementRow } from './ManagementRow';
import { needsPayoutAccount, PayoutPrompt } from './PayoutPrompt';
import { PriceProposals } from './PriceProposals';
import { RenameShopButton } from './RenameShopButton';
import { InventorySkeleton, OwnShopSkeleton } from './ShopSkeletons';

type Props = Pick<ScreenProps<'MyShop'>, 'navigation'>;

function OwnShop({ navigation }: Props) {
  const earnings = useEarningsQuery().data;
  return (
    <QueryScreen query={useMyShopQuery()} title="My shop" skeleton={<OwnShopSkeleton />}>
      {shop => (
        <ScreenFrame
          background="grouped"
          header={<Header title="My shop" trailing={<RenameShopButton name={shop.name} />} />}
        >
          <InventoryList
            shopId={shop.id}
            listingCounts={shop.listingCounts}
            isOwner
            hasUrgentAction={shop.priceProposalCount > 0 || needsPayoutAccount(earnings)}
          >
            <EarningsCard shopName={shop.name} />
            <PayoutPrompt />
            {shop.id && shop.priceProposalCount > 0 && (
              <PriceProposals shopId={shop.id} totalCount={shop.priceProposalCount} />
            )}
            <RowGroup>
              <ListRow
                icon="landmark"
                label="Payout account"
                value={shop.payoutAccountLastFour ? `•••• ${shop.payoutAccountLastFour}` : 'Add'}
                onPress={() => navigation.navigate('PayoutAccount')}
              />
              <ManagementRow managedStatus={shop.managedStatus} />
            </RowGroup>
          </InventoryList>
        </ScreenFrame>
      )}
    </QueryScreen>
  );
}

function ManagedShop({ navigation, shopId }: Props & { shopId: string }) {
  return (
    <QueryScreen
      query={useManagedShopQuery(shopId)}
      title="Managed shop"
      skeleton={<InventorySkeleton />}
      barSkeleton={<ManagingBarSkeleton />}
    >
      {shop => (
        <ScreenFrame background="grouped" header={<Header title="Managed shop" />}>
          <ManagingBar shopName={shop.name} />
          <InventoryList shopId={shopId} listingCounts={shop.listingCounts} isOwner={false}>
            <RowGroup>
              <ListRow
                icon="package"
                label="Orders"
                trailing={<WaitingOrdersPill shopId={shopId} />}
                onPress={() =>
                  navigation.navigate('ManagedOrders', { shopId, shopName: shop.name })
                }
              />
              {shop.priceProposalCount > 0 && (
                <ListRow
                  icon="clock"
                  label={`${formatCount(shop.priceProposalCount, 'price')} awaiting the seller`}
                  description="She confirms each one in her own shop."
                />
              )}
            </RowGroup>
          </InventoryList>
        </ScreenFrame>
      )}
    </QueryScreen>
  );
}

export function MyShopScreen({ navigation, route }: ScreenProps<'MyShop'>) {
  const shopId = route.params?.shopId;
  return shopId ? (
    <ManagedShop navigation={navigation} shopId={shopId} />
  ) : (
    <OwnShop navigation={navigation} />
  );
}
