import { useCallback, useEffect } from 'react';

import { useSendAttempts, useSendMessageMutation } from '../../../data/queries/messages';
import { createIdempotencyKey } from '../../../domain/idempotency';
import type { Message, PendingMessage } from '../../../domain/messages';
import { useDraft, useDraftValue } from '../../../store/drafts';

export interface OutboxEntry {
  message: PendingMessage;
  isSending: boolean;
  /** Why the last attempt failed. Null after a restart, when only the message is known. */
  error: Error | null;
}

interface OutboxDraft {
  messages: PendingMessage[];
}

/** Keeps each message on the phone, with its idempotency key, until the server confirms it. */
export function useOutbox(threadId: string, confirmedMessages: Message[]) {
  const draftKey = `outbox:${threadId}`;
  const { getDraft, saveDraft, clearDraft } = useDraft<OutboxDraft>(draftKey);
  const storedMessages = useDraftValue<OutboxDraft>(draftKey)?.messages ?? [];
  const attempts = useSendAttempts(threadId).slice().reverse();

  const removeMessage = useCallback(
    ({ idempotencyKey }: PendingMessage) => {
      const messages = getDraft()?.messages.filter(item => item.idempotencyKey !== idempotencyKey);
      if (messages?.length) {
        saveDraft({ messages });
      } else {
        clearDraft();
      }
    },
    [getDraft, saveDraft, clearDraft],
  );
  const { mutate } = useSendMessageMutation(threadId, removeMessage);

  const isConfirmed = ({ idempotencyKey }: PendingMessage) =>
    confirmedMessages.some(message => message.idempotencyKey === idempotencyKey);

  // A poll confirms a message whose response was lost.
  const firstConfirmed = storedMessages.find(isConfirmed);
  useEffect(() => {
    if (firstConfirmed) {
      removeMessage(firstConfirmed);
    }
  }, [firstConfirmed, removeMessage]);

  function sendMessage(body: string) {
    const message = { body, idempotencyKey: createIdempotencyKey() };
    mutate(message);
    saveDraft({ messages: [...(getDraft()?.messages ?? []), message] });
  }

  function createEntry(message: PendingMessage): OutboxEntry {
    const attempt = attempts.find(item => item.idempotencyKey === message.idempotencyKey);
    return { message, isSending: attempt?.error === null, error: attempt?.error ?? null };
  }

  return {
    entries: storedMessages.filter(message => !isConfirmed(message)).map(createEntry),
    sendMessage,
    retryMessage: (message: PendingMessage) => mutate(message),
    removeMessage,
  };
}
