import { useOrderQuery } from '../../../data/queries/orders';
import { CLAIM_DRAFT_PREFIX } from '../../../domain/claimForm';
import { QueryScreen } from '../../components/QueryScreen';
import type { ScreenProps } from '../../navigation/routes';
import { ClaimForm } from './ClaimForm';
import { ClaimFormSkeleton } from './ClaimFormSkeleton';
import { ClosedForm } from './ClosedForm';

const TITLE = 'Report a problem';

export function ClaimFormScreen({ navigation, route }: ScreenProps<'ClaimForm'>) {
  const { orderId } = route.params;
  const draftKey = CLAIM_DRAFT_PREFIX + orderId;

  function openClaim(claimId: string) {
    navigation.replace('ClaimDetail', { claimId });
  }

  return (
    <QueryScreen
      query={useOrderQuery(orderId)}
      title={TITLE}
      leading="close"
      background="plain"
      skeleton={<ClaimFormSkeleton />}
    >
      {order => {
        const { claimId } = order;
        if (claimId) {
          return (
            <ClosedForm
              headerTitle={TITLE}
              title="We have your report"
              message="An order can be reported once. You can follow what happens next."
              action={{ label: 'View your claim', onPress: () => openClaim(claimId) }}
            />
          );
        }
        if (!order.allowedActions.includes('open_claim')) {
          return (
            <ClosedForm
              headerTitle={TITLE}
              title="This order can’t be reported"
              message="Protection starts at pickup. It ends when you confirm the order or 3 days after delivery, whichever comes first."
              action={{ label: 'Back to order', onPress: navigation.goBack }}
            />
          );
        }
        return (
          <ClaimForm
            title={TITLE}
            draftKey={draftKey}
            order={order}
            onSent={claim => openClaim(claim.id)}
          />
        );
      }}
    </QueryScreen>
  );
}
