import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';

import type { Schemas } from '../types/api';
import { formatDay, formatTime } from './dates';

export type Message = Schemas['MessageResponse'];
export type Thread = Schemas['ThreadResponse'];

/** A message that the server has not confirmed. */
export interface PendingMessage {
  idempotencyKey: string;
  body: string;
}

export interface MessageRow {
  message: Message;
  /** Set on the first message of a day. */
  dayLabel: string | null;
  /** Set on the newest message, and on one that a pause follows. */
  timeLabel: string | null;
}

export const ERASED_MESSAGE_TEXT = 'Message deleted';
const PAUSE_MINUTES = 10;

/** Returns the `messages` that are newer than all of `history`, which is newest first. */
export function listMessagesAfter(history: Message[], messages: Message[] = []): Message[] {
  const newestSequence = history[0]?.sequence ?? 0;
  return messages.filter(message => message.sequence > newestSequence);
}

/** Labels `messages`, which are newest first, with their days and times. */
export function createMessageRows(messages: Message[]): MessageRow[] {
  return messages.map((message, index) => {
    const sentAt = parseISO(message.sentAt);
    const older: Message | undefined = messages[index + 1];
    const newer: Message | undefined = messages[index - 1];
    const startsDay = !older || !isSameDay(parseISO(older.sentAt), sentAt);
    const endsExchange =
      !newer || differenceInMinutes(parseISO(newer.sentAt), sentAt) >= PAUSE_MINUTES;
    const prefix = !newer && message.isMine ? 'Sent ' : '';
    return {
      message,
      dayLabel: startsDay ? formatDay(message.sentAt) : null,
      timeLabel: endsExchange ? `${prefix}${formatTime(message.sentAt)}` : null,
    };
  });
}

/** Formats as a time for today, and otherwise as a day. */
export function formatInboxTime(isoTime: string): string {
  return isToday(parseISO(isoTime)) ? formatTime(isoTime) : formatDay(isoTime);
}
