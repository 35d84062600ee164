import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useIsOnline } from '../../../data/api/connection';
import {
  useDeleteAccountMutation,
  useDeletionBlockersQuery,
} from '../../../data/queries/accountDeletion';
import type { Schemas } from '../../../types/api';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { ItemRow } from '../../components/ItemRow';
import { ListRow } from '../../components/ListRow';
import { OfflineHint } from '../../components/Offline';
import { HeroPlaceholder } from '../../components/Placeholders';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { RowGroupPlaceholder, Skeleton } from '../../components/Skeleton';
import { StatusHero } from '../../components/StatusHero';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/Toast';

const TITLE = 'Delete account';

const BLOCKER_EXPLANATIONS: Record<Schemas['OrderBlockerType'], string> = {
  open_order: 'This order isn’t finished yet.',
  checkout_in_progress: 'Someone is checking out. If she doesn’t pay, this ends in 30 minutes.',
  refund_pending: 'We’re still settling your payment.',
  payout_pending: 'We still owe you for this sale. Check your payout account.',
};

function BlockerRow({ blocker }: { blocker: Schemas['DeletionBlocker'] }) {
  const navigation = useNavigation();

  function openResolution() {
    if (blocker.type === 'payout_pending') {
      navigation.navigate('PayoutAccount');
    } else if (blocker.orderId) {
      navigation.navigate('OrderDetail', { orderId: blocker.orderId });
    } else {
      navigation.navigate('MyShop');
    }
  }

  return (
    <ItemRow
      photoUrl={blocker.thumbnailUrl}
      title={blocker.title}
      subtitle={BLOCKER_EXPLANATIONS[blocker.type]}
      hasChevron
      onPress={openResolution}
    />
  );
}

function DeletionSummary() {
  return (
    <RowGroup>
      <ListRow
        icon="eraser"
        label="We erase your details"
        description="Your name, number, email, date of birth, addresses, payout account, messages, claim text and photos, saved items and drafts."
      />
      <ListRow
        icon="store"
        label="Your shop closes"
        description="All your listings are removed straight away."
      />
      <ListRow
        icon="receipt-text"
        label="Past orders stay, without your name"
        description="The other member still sees the item and its price, under “Former member”."
      />
    </RowGroup>
  );
}

function DeletionSkeleton() {
  return (
    <Skeleton>
      <HeroPlaceholder />
      <RowGroupPlaceholder rowCount={3} leading="icon" detailCount={2} />
    </Skeleton>
  );
}

export function DeleteAccountScreen() {
  const query = useDeletionBlockersQuery();
  const deletion = useDeleteAccountMutation();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const isBlocked = Boolean(query.data?.length);

  function deleteAccount() {
    deletion.mutateAsync().then(
      () => showToast('Your account has been deleted.'),
      // The sheet shows the error.
      () => undefined,
    );
  }

  const footer = (
    <>
      {isBlocked ? (
        <Text variant="small" color="textMuted" align="center">
          Available once these are finished.
        </Text>
      ) : (
        <OfflineHint />
      )}
      <Button
        label="Delete my account"
        variant="danger"
        isDisabled={isBlocked || !isOnline}
        onPress={() => {
          deletion.reset();
          setIsConfirming(true);
        }}
      />
    </>
  );

  return (
    <QueryScreen query={query} title={TITLE} skeleton={<DeletionSkeleton />}>
      {blockers => (
        <Screen
          header={<Header title={TITLE} />}
          background="grouped"
          onRefresh={query.refetch}
          footer={footer}
        >
          {isBlocked ? (
            <>
              <StatusHero
                icon="hourglass"
                tone="warning"
                title="A few things to finish first"
                message="We keep your account until your orders are finished and your money has reached you."
              />
              <RowGroup>
                {blockers.map((blocker, index) => (
                  <BlockerRow key={index} blocker={blocker} />
                ))}
              </RowGroup>
            </>
          ) : (
            <>
              <StatusHero
                icon="user-x"
                tone="danger"
                title="Leaving Sorella?"
                message="Here’s what happens when you delete your account."
              />
              <DeletionSummary />
            </>
          )}
          <ConfirmSheet
            isOpen={isConfirming}
            onClose={() => setIsConfirming(false)}
            icon="trash-2"
            tone="danger"
            title="Delete your account for good?"
            message="This can’t be undone. To come back, you’d need to join and be verified again."
            confirmLabel="Delete for good"
            cancelLabel="Keep my account"
            isBusy={deletion.isPending}
            error={deletion.error}
            onConfirm={deleteAccount}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
