import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { isRetryableError } from '../../../data/api/ApiError';
import {
  useCreateOrderMutation,
  useOrderCommandMutation,
  useOrderQuery,
} from '../../../data/queries/orders';
import { createIdempotencyKey } from '../../../domain/idempotency';
import type { Schemas } from '../../../types/api';

/** Creates the order at the first attempt to pay, and pays that same order at each retry. */
export function useCheckout() {
  const [checkoutKey] = useState(createIdempotencyKey);
  const creation = useCreateOrderMutation();
  const payment = useOrderCommandMutation();
  const order = useOrderQuery(creation.data?.id, { isPolling: useIsFocused() }).data;

  function createOrder(body: Schemas['CreateOrderRequest']) {
    // Repeating a request whose response was lost returns the order that it created.
    const keyParts = [checkoutKey, body.quantity, body.deliveryAddressId, body.expectedTotalMinor];
    return creation.mutateAsync({ body, idempotencyKey: keyParts.join(':') });
  }

  async function placeOrder(body: Schemas['CreateOrderRequest']) {
    const { id } = creation.data ?? (await createOrder(body));
    await payment.mutateAsync({ orderId: id, command: 'pay' });
  }

  const isRefused = creation.isError && !isRetryableError(creation.error);
  return {
    order,
    placeOrder,
    isBusy: creation.isPending || payment.isPending || payment.isSuccess,
    /** Why the server would not create the order as it is on screen. */
    refusal: isRefused ? creation.error : null,
    clearRefusal: creation.reset,
    error: isRefused ? null : (creation.error ?? payment.error),
  };
}
