import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../data/api/connection';
import type { AlertCommand, OrderAlert } from '../../../data/queries/orderAlerts';
import { formatAge } from '../../../domain/dates';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ItemRow } from '../../components/ItemRow';
import { Notice } from '../../components/Notice';
import { OfflineHint } from '../../components/Offline';
import { Row } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { TrackingDetails } from '../../components/TrackingDetails';
import { spacing } from '../../theme';
import { describeAlert } from './alertDescriptions';

const COMMAND_BUTTONS = {
  retry: { label: 'Retry', variant: 'primary' },
  mark_delivered: { label: 'Mark delivered', variant: 'secondary' },
  cancel: { label: 'Cancel and refund', variant: 'dangerSecondary' },
} as const;

interface Props {
  alert: OrderAlert;
  onRequest(command: AlertCommand): void;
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
      <Notice tone="warning" {...describeAlert(alert)}>
        {alert.reason && <Text variant="label">The payment service said: {alert.reason}</Text>}
      </Notice>
      {isInTransit && alert.trackingNo && alert.pickupWindow && (
        <TrackingDetails trackingNo={alert.trackingNo} pickupWindow={alert.pickupWindow} />
      )}
      {commands.length > 0 && <OfflineHint />}
      <Row gap="sm" isWrapping style={styles.buttons}>
        {commands.map(command => (
          <Button
            key={command}
            {...COMMAND_BUTTONS[command]}
            accessibilityLabel={`${COMMAND_BUTTONS[command].label}: ${alert.title}`}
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
