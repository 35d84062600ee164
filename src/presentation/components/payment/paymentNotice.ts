import { ApiError, getErrorCode, getErrorMessage } from '../../../data/api/ApiError';
import { formatTimeLeft } from '../../../domain/dates';
import type { Order } from '../../../domain/orders';
import type { NoticeProps } from '../Notice';

export interface PaymentNotice extends NoticeProps {
  canRetry: boolean;
}

const NOT_CHARGED = 'You haven’t been charged.';

const UNCONFIRMED_NOTICE: PaymentNotice = {
  tone: 'warning',
  icon: 'clock-alert',
  title: 'Payment not confirmed',
  message:
    'We don’t know yet whether you were charged. Retrying is safe: you can only be charged once for this order.',
  canRetry: true,
};

function createFailureNotice(title: string, sentences: string[], canRetry: boolean): PaymentNotice {
  return { tone: 'danger', icon: 'circle-alert', title, message: sentences.join(' '), canRetry };
}

/** Providers' reasons come with or without final punctuation. */
function formatAsSentence(text: string): string {
  return /[.!?]$/.test(text) ? text : `${text}.`;
}

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && !error.isRetryable && error.code !== 'payment_in_progress';
}

/**
 * Describes the last attempt to pay, or returns null if there was none. `order` is undefined until
 * it has been created, and `error` is null for an attempt that was made on another screen.
 */
export function getPaymentNotice(
  order: Order | undefined,
  error: unknown,
  now: Date,
): PaymentNotice | null {
  if (!order) {
    return error
      ? createFailureNotice('Payment not started', [getErrorMessage(error), NOT_CHARGED], true)
      : null;
  }
  if (error ? !isRefusal(error) : order.isPaymentUnconfirmed) {
    return UNCONFIRMED_NOTICE;
  }
  const reason = error ? getErrorMessage(error) : order.paymentDeclineReason;
  if (!reason) {
    return null;
  }
  const sentences = [
    formatAsSentence(reason),
    order.isPaymentUnconfirmed
      ? 'An earlier attempt is still unconfirmed, and you can only be charged once.'
      : NOT_CHARGED,
  ];
  if (error && getErrorCode(error) !== 'payment_declined') {
    return createFailureNotice('This order can’t be paid', sentences, false);
  }
  if (order.payBy) {
    sentences.push(`You have ${formatTimeLeft(order.payBy, now)} to pay.`);
  }
  return createFailureNotice('Payment declined', sentences, true);
}
