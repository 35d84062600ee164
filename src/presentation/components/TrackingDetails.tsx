import { formatPickupWindow } from '../../domain/orders';
import { useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

function TrackingRow({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <Row accessible gap="md">
      {!useTheme().isLargeText && <Icon name={icon} color="primary" />}
      <Column flex={1}>
        <Text variant="small" color="textMuted">
          {label}
        </Text>
        <Text selectable variant="bodyStrong">
          {value}
        </Text>
      </Column>
    </Row>
  );
}

interface Props {
  trackingNo: string;
  pickupWindow: string;
}

/** A courier booking. Put it in a `Card`. */
export function TrackingDetails({ trackingNo, pickupWindow }: Props) {
  return (
    <Column gap="md">
      <TrackingRow icon="scan-barcode" label="Tracking number" value={trackingNo} />
      <TrackingRow
        icon="calendar-clock"
        label="Pickup window"
        value={formatPickupWindow(pickupWindow)}
      />
    </Column>
  );
}
