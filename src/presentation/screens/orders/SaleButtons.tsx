import { useIsOnline } from '../../../data/api/connection';
import type { OrderSummary } from '../../../domain/orders';
import { Button } from '../../components/Button';
import { OfflineHint } from '../../components/Offline';
import { Column, Row } from '../../components/Stack';
import { createStylesHook } from '../../theme';
import type { RequestCommand } from './useCommandSheet';

interface Props {
  order: OrderSummary;
  onRequest: RequestCommand;
  size?: 'regular' | 'compact';
}

export function SaleButtons({ order, onRequest, size }: Props) {
  const styles = useStyles();
  const buttonProps = { size, isDisabled: !useIsOnline(), style: styles.button };
  return (
    <Column gap="sm">
      <OfflineHint />
      <Row gap="sm" isWrapping>
        <Button
          {...buttonProps}
          label="Decline"
          accessibilityLabel={`Decline ${order.title}`}
          variant="secondary"
          onPress={() => onRequest(order, 'decline')}
        />
        {order.allowedActions.includes('accept') && (
          <Button
            {...buttonProps}
            label="Accept"
            accessibilityLabel={`Accept ${order.title}`}
            onPress={() => onRequest(order, 'accept')}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  button: { flexGrow: 1, flexBasis: isLargeText ? 'auto' : 0 },
}));
