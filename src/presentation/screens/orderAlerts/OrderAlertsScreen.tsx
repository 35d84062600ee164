import {
  type AlertCommand,
  type OrderAlert,
  useAlertCommandMutation,
  useOrderAlertsQuery,
} from '../../../data/queries/orderAlerts';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { ScreenFrame } from '../../components/Screen';
import { useShowToast } from '../../components/Toast';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import type { ScreenProps } from '../../navigation/routes';
import { AlertCard, AlertsSkeleton } from './AlertCard';
import { describeCommand } from './alertDescriptions';

export function OrderAlertsScreen({ navigation }: ScreenProps<'OrderAlerts'>) {
  const showToast = useShowToast();
  const query = useOrderAlertsQuery();
  const mutation = useAlertCommandMutation();
  const { subject, isOpen, open, close } = useSheetSubject<[OrderAlert, AlertCommand]>();

  function sendCommand(alert: OrderAlert, command: AlertCommand) {
    mutation.mutate(
      { orderId: alert.orderId, command },
      {
        onSuccess() {
          close();
          showToast(describeCommand(alert, command).successMessage);
        },
      },
    );
  }

  return (
    <ScreenFrame header={<Header title="Order alerts" />} background="grouped">
      <PagedList
        skeleton={<AlertsSkeleton />}
        query={query}
        emptyState={
          <EmptyState
            icon="circle-check"
            tone="success"
            title="No order alerts"
            message="Stuck pickups, deliveries, refunds and payouts appear here, oldest first."
            action={{ label: 'Back to Staff', onPress: navigation.goBack }}
          />
        }
        renderItem={({ item: alert }) => (
          <AlertCard
            alert={alert}
            onRequest={command => {
              mutation.reset();
              open([alert, command]);
            }}
          />
        )}
      />
      {subject && (
        <ConfirmSheet
          {...describeCommand(...subject)}
          cancelLabel="Not now"
          isOpen={isOpen}
          onClose={close}
          isBusy={mutation.isPending}
          error={mutation.error}
          onConfirm={() => sendCommand(...subject)}
        />
      )}
    </ScreenFrame>
  );
}
