import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAlertCommandMutation } from '../../../data/queries/orderAlerts';
import type { ClaimReview } from '../../../domain/claims';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { spacing } from '../../theme';

/** Offers to record a delivery that the courier has not reported. */
export function DeliveryNotice({ review }: { review: ClaimReview }) {
  const mutation = useAlertCommandMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function markDelivered() {
    mutation.mutate(
      { orderId: review.orderId, command: 'mark_delivered' },
      { onSuccess: () => setIsConfirming(false) },
    );
  }

  return (
    <Notice
      tone="warning"
      icon="truck"
      title="Delivery not recorded"
      message="The courier hasn’t reported this parcel as delivered. You can refund now, but rejecting needs a delivery."
    >
      <Button
        label="Mark delivered"
        variant="text"
        size="compact"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="package-check"
        title={`Mark “${review.order.title}” delivered?`}
        message="Do this only if the buyer’s photos or the courier show that it arrived. The claim stays open."
        confirmLabel="Mark delivered"
        onConfirm={markDelivered}
        isBusy={mutation.isPending}
        error={mutation.error}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginBottom: -spacing.sm, paddingHorizontal: 0 },
});
