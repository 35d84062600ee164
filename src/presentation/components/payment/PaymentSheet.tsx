import { useIsOnline } from '../../../data/api/connection';
import { useFormatMoney } from '../../../data/queries/config';
import { usePaymentMethodQuery } from '../../../data/queries/orders';
import type { Order } from '../../../domain/orders';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { OfflineHint } from '../Offline';
import { Sheet } from '../Sheet';
import { SheetFooter } from '../SheetFooter';
import { Row } from '../Stack';
import { Text } from '../Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { PaymentMethodRow } from './PaymentMethodRow';
import { getPaymentNotice } from './paymentNotice';

interface Props {
  isOpen: boolean;
  onClose(): void;
  totalMinor: number;
  /** Undefined until the first attempt to pay has created the order. */
  order: Order | undefined;
  /** Its rejection is ignored here, and must arrive as `error`. */
  onPay(): Promise<unknown>;
  isBusy: boolean;
  error: unknown;
}

export function PaymentSheet({ isOpen, onClose, totalMinor, order, onPay, isBusy, error }: Props) {
  const total = useFormatMoney()(totalMinor);
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  const methodQuery = usePaymentMethodQuery({ isEnabled: isOpen });
  const notice = isBusy ? null : getPaymentNotice(order, error, now);
  const payLabel = notice ? 'Retry' : `Pay ${total}`;
  useAnnouncement(isOpen && notice?.tone === 'warning' ? notice.title : undefined);

  const submitPayment = useExclusiveAction(() => onPay().catch(() => {}));

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Payment" isTitleHidden isLocked={isBusy}>
      <Row accessible role="heading" justify="space-between" gap="sm" isWrapping>
        <Text variant="title">Pay</Text>
        <Text variant="title">{total}</Text>
      </Row>
      <PaymentMethodRow query={methodQuery} isDisabled={isBusy} />
      {notice && <Notice {...notice} />}
      {!notice && isOnline && (
        <Text variant="small" color="textMuted" align="center">
          We hold your money while you check the item.
        </Text>
      )}
      <SheetFooter>
        <OfflineHint />
        {notice && !notice.canRetry ? (
          <Button label="Close" variant="secondary" onPress={onClose} />
        ) : (
          <Button
            label={isBusy ? 'Paying…' : payLabel}
            icon={notice ? undefined : 'lock'}
            isBusy={isBusy}
            isDisabled={!isOnline || !methodQuery.data?.label}
            onPress={submitPayment}
          />
        )}
      </SheetFooter>
    </Sheet>
  );
}
