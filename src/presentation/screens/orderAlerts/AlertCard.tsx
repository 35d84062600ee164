import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../data/api/connection';
import type { AlertCommand, OrderAlert } from '../../../data/queries/orderAlerts';
import { formatAge } from '../../../domain/dates';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ItemRow } from '../../components/ItemRow';
import { Notice } from '../../components/Notice';
import { OfflineHint } from '../../components/Offline';
import { ButtonPlaceholder, NoticePlaceholder } from '../../components/Placeholders';
import { RowPlaceholder, Skeleton } from '../../components/Skeleton';
import { Row } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { TrackingDetails } from '../../components/TrackingDetails';
import { spacing } from '../../theme';
import { describeAlert, describeCommand } from './alertDescriptions';

const COMMAND_BUTTONS = {
  mark_delivered: { label: 'Mark delivered', variant: 'secondary' },
  cancel: { label: 'Cancel and refund', variant: 'dangerText' },
} as const;

const COMMAND_ORDER: AlertCommand[] = ['mark_delivered', 'retry', 'cancel'];

/** A retry is named after the call that it repeats. */
function describeButton(alert: OrderAlert, command: AlertCommand) {
  return command === 'retry'
    ? { label: describeCommand(alert, command).confirmLabel }
    : COMMAND_BUTTONS[command];
}

interface Props {
  alert: OrderAlert;
  onRequest(command: AlertCommand): void;
}

export function AlertsSkeleton() {
  return (
    <Skeleton>
      {[0, 1].map(index => (
        <Card key={index} style={styles.card}>
          <View style={styles.item}>
            <RowPlaceholder detailCount={2} />
          </View>
          <NoticePlaceholder />
          <ButtonPlaceholder />
        </Card>
      ))}
    </Skeleton>
  );
}

export function AlertCard({ alert, onRequest }: Props) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isInTransit = alert.state === 'accepted' || alert.state === 'picked_up';
  const isRefused = alert.type === 'refund_failed' || alert.type === 'payout_failed';
  const commands = COMMAND_ORDER.filter(command => alert.allowedActions.includes(command));
  const claimId = alert.allowedActions.includes('review_claim') ? alert.claimId : null;
  return (
    <Card style={styles.card}>
      <View style={styles.item}>
        <ItemRow
          photoUrl={alert.thumbnailUrl}
          title={alert.title}
          subtitle={`Order ${alert.referenceCode}\n${alert.shopName} · ${alert.buyerName}`}
          status={
            <StatusPill label={`${formatAge(alert.openedAt)} ago`} tone="neutral" icon="clock" />
          }
        />
      </View>
      {/* Offline, the buttons are disabled and a keyboard would have nothing to scroll to. */}
      <View accessible tabIndex={0}>
        <Notice tone={isRefused ? 'danger' : 'warning'} {...describeAlert(alert)}>
          {alert.reason && (
            <Text variant="small" style={styles.reason}>
              The payment provider said: “{alert.reason}”
            </Text>
          )}
        </Notice>
      </View>
      {isInTransit && alert.trackingNo && alert.pickupWindow && (
        <TrackingDetails trackingNo={alert.trackingNo} pickupWindow={alert.pickupWindow} />
      )}
      {commands.length > 0 && <OfflineHint />}
      <Row gap="sm" isWrapping>
        {commands.map(command => (
          <Button
            key={command}
            {...describeButton(alert, command)}
            accessibilityLabel={`${describeButton(alert, command).label}: ${alert.title}`}
            size="compact"
            isDisabled={!isOnline}
            onPress={() => onRequest(command)}
            style={[styles.button, command === 'cancel' && styles.cancelButton]}
          />
        ))}
        {claimId && (
          <Button
            label="Review claim"
            size="compact"
            onPress={() => navigation.navigate('ClaimReview', { claimId })}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  // Cancels the row's own padding.
  item: { marginVertical: -spacing.md },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  reason: { marginTop: 6 },
  cancelButton: { minWidth: '100%' },
});
