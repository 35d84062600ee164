import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../../data/api/ApiError';
import { useIsOnline } from '../../../data/api/connection';
import { useDecideManagementMutation } from '../../../data/queries/managedShops';
import { formatAge } from '../../../domain/dates';
import { formatCount } from '../../../domain/text';
import type { Schemas } from '../../../types/api';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { OfflineHint } from '../../components/Offline';
import { ButtonPlaceholder } from '../../components/Placeholders';
import { ReasonSheet } from '../../components/ReasonSheet';
import { SeparatedText } from '../../components/SeparatedText';
import { RowPlaceholder, Skeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { WaitingOrdersPill } from '../../components/WaitingOrdersPill';
import { sizes, spacing, useTheme } from '../../theme';

const DECLINE_PRESETS = {
  'Team is full': 'Our team is fully booked at the moment. Please ask again in a few weeks.',
  'Too few listings': 'Please list a few items first, so that we can get to know your shop.',
};

interface Props {
  shop: Schemas['ManagedShopSummary'];
}

function ShopSummary({ shop, children }: Props & { children?: ReactNode }) {
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const isWorkable = shop.managedStatus === 'active' && !shop.isOwnShop;
  const facts = [
    shop.isOwnShop ? 'Your shop' : shop.ownerName,
    formatCount(shop.activeListingCount, 'listing'),
    formatCount(shop.saleCount, 'sale'),
  ];
  return (
    <Touchable
      onPress={() =>
        isWorkable
          ? navigation.navigate('MyShop', { shopId: shop.id })
          : navigation.navigate('Shop', { shopId: shop.id })
      }
    >
      <Row gap="md">
        {!isLargeText && <Avatar name={shop.name} />}
        <Column flex={1}>
          <Text variant="bodyStrong">{shop.name}</Text>
          <SeparatedText variant="small" color="textMuted">
            {facts.join(' · ')}
          </SeparatedText>
          {children}
        </Column>
        <Icon name="chevron-right" size={18} color="textMuted" />
      </Row>
    </Touchable>
  );
}

export function ActiveShopCard({ shop }: Props) {
  return (
    <Card>
      <ShopSummary shop={shop}>
        <Row style={styles.status}>
          <WaitingOrdersPill shopId={shop.id} />
        </Row>
      </ShopSummary>
    </Card>
  );
}

function DecisionButtons({ shop }: Props) {
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const approval = useDecideManagementMutation(shop.id);
  const refusal = useDecideManagementMutation(shop.id);
  const [isDeclining, setIsDeclining] = useState(false);

  function approveRequest() {
    approval.mutateAsync({ decision: 'approve' }).then(
      () => showToast(`${shop.name} is now managed.`),
      error => showToast(getErrorMessage(error)),
    );
  }

  function declineRequest(reason: string) {
    const onSuccess = () => {
      setIsDeclining(false);
      showToast('Request declined.');
    };
    refusal.mutate({ decision: 'decline', reason }, { onSuccess });
  }

  return (
    <>
      <OfflineHint />
      <Row gap="sm" isWrapping>
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${shop.name}`}
          variant="secondary"
          size="compact"
          isDisabled={!isOnline || approval.isPending}
          onPress={() => setIsDeclining(true)}
          style={styles.button}
        />
        <Button
          label="Approve"
          accessibilityLabel={`Approve ${shop.name}`}
          size="compact"
          isBusy={approval.isPending || approval.isSuccess}
          isDisabled={!isOnline}
          onPress={approveRequest}
          style={styles.button}
        />
      </Row>
      <ReasonSheet
        isOpen={isDeclining}
        onClose={() => setIsDeclining(false)}
        title={`Decline ${shop.name}?`}
        message={`We email this reason to ${shop.ownerName}.`}
        presets={DECLINE_PRESETS}
        confirmLabel="Decline request"
        isBusy={refusal.isPending}
        error={refusal.error}
        onConfirm={declineRequest}
      />
    </>
  );
}

export function RequestsSkeleton() {
  return (
    <Skeleton gap={sizes.listGap}>
      {[0, 1].map(index => (
        <Card key={index} style={styles.placeholder}>
          <RowPlaceholder leading="avatar" detailCount={2} />
          <Row gap="sm">
            <ButtonPlaceholder flex={1} />
            <ButtonPlaceholder flex={1} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

export function RequestCard({ shop }: Props) {
  return (
    <Card style={styles.request}>
      <ShopSummary shop={shop}>
        {shop.requestedAt && (
          <Text variant="small" color="textMuted">
            Asked {formatAge(shop.requestedAt)} ago
          </Text>
        )}
      </ShopSummary>
      {shop.isOwnShop ? (
        <Notice tone="neutral" icon="users" message="A colleague has to decide your own request." />
      ) : (
        <DecisionButtons shop={shop} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: 6 },
  placeholder: { paddingTop: 0, gap: 0 },
  request: { gap: spacing.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
