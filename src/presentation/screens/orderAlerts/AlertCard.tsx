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
import { RowPlaceholder, Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Row } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { TrackingDetails } from '../../components/TrackingDetails';
import { radii, sizes, spacing } from '../../theme';
import { describeAlert, describeCommand } from './alertDescriptions';

const COMMAND_BUTTONS = {
  mark_delivered: { label: 'Mark delivered', variant: 'secondary' },
  cancel: { label: 'Cancel and refund', variant: 'dangerSecondary' },
} as const;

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
          <RowPlaceholder />
          <SkeletonBlock height={96} radius={radii.photo} />
          <SkeletonBlock height={sizes.touchTarget} radius={radii.pill} style={styles.buttons} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function AlertCard({ alert, onRequest }: Props) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isInTransit = alert.state === 'accepted' || alert.state === 'picked_up';
  const commands = alert.allowedActions.filter(action => action !== 'review_claim');
  const claimId = alert.allowedActions.includes('review_claim') ? alert.claimId : null;
  return (
    <Card style={styles.card}>
      <ItemRow
        photoUrl={alert.thumbnailUrl}
        title={alert.title}
        subtitle={`Order ${alert.referenceCode}\n${alert.shopName} to ${alert.buyerName}`}
        status={<StatusPill label={formatAge(alert.openedAt)} tone="neutral" icon="clock" />}
      />
      {/* Offline, the buttons are disabled and a keyboard would have nothing to scroll to. */}
      <View accessible tabIndex={0}>
        <Notice tone="warning" {...describeAlert(alert)}>
          {alert.reason && <Text variant="label">The payment provider said: {alert.reason}</Text>}
        </Notice>
      </View>
      {isInTransit && alert.trackingNo && alert.pickupWindow && (
        <TrackingDetails trackingNo={alert.trackingNo} pickupWindow={alert.pickupWindow} />
      )}
      {commands.length > 0 && <OfflineHint />}
      <Row gap="sm" isWrapping style={styles.buttons}>
        {commands.map(command => (
          <Button
            key={command}
            {...describeButton(alert, command)}
            accessibilityLabel={`${describeButton(alert, command).label}: ${alert.title}`}
            size="compact"
            isDisabled={!isOnline}
            onPress={() => onRequest(command)}
            style={styles.button}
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
  card: { paddingTop: spacing.xs },
  buttons: { marginTop: spacing.xs },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
