import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../../data/api/connection';
import { useMe } from '../../../data/queries/me';
import { useMessages } from '../../../data/queries/messages';
import { useMarkReadMutation } from '../../../data/queries/threads';
import type { Thread } from '../../../domain/messages';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { SafetyMenu } from '../../components/safety/SafetyMenu';
import { ScreenFrame } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { PendingMessageRow } from './PendingMessageRow';
import { PinnedListing } from './PinnedListing';
import { RestrictionNotice } from './RestrictionNotice';
import { useOutbox } from './useOutbox';

export function Conversation({ thread }: { thread: Thread }) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isApproved = useMe().verification === 'approved';
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  const listRef = useRef<FlatList>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { messages, historyQuery } = useMessages(thread.id, { isPolling: isFocused });
  const outbox = useOutbox(thread.id, messages);
  const { mutate: markRead } = useMarkReadMutation(thread.id);
  const canSend = isApproved && !thread.sendRestriction;

  const newestIncoming = messages.find(message => !message.isMine);
  const sequenceToMark = newestIncoming?.sequence;
  useAnnouncement(isFocused && newestIncoming?.body ? newestIncoming.body : undefined);
  useEffect(() => {
    if (sequenceToMark && isFocused && isOnline) {
      markRead(sequenceToMark);
    }
  }, [sequenceToMark, isFocused, isOnline, markRead]);

  function sendMessage(body: string) {
    outbox.sendMessage(body);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  const menuButton = (
    <IconButton icon="ellipsis" label="Report or block" onPress={() => setIsMenuOpen(true)} />
  );
  return (
    <ScreenFrame header={<Header title={thread.counterpartName} trailing={menuButton} />}>
      <PinnedListing thread={thread} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so the composer's padding for it is given back.
        keyboardVerticalOffset={spacing.sm - paddingBottom}
        style={styles.content}
      >
        <MessageList
          ref={listRef}
          messages={messages}
          historyQuery={historyQuery}
          counterpartName={thread.counterpartName}
        >
          {outbox.entries.map(entry => (
            <PendingMessageRow
              key={entry.message.idempotencyKey}
              entry={entry}
              onRetry={canSend ? () => outbox.retryMessage(entry.message) : undefined}
              onDelete={() => outbox.removeMessage(entry.message)}
            />
          ))}
        </MessageList>
        <View style={[styles.footer, { paddingBottom }]}>
          {canSend ? (
            <Composer threadId={thread.id} onSend={sendMessage} />
          ) : (
            <RestrictionNotice thread={thread} />
          )}
        </View>
      </KeyboardAvoidingView>
      <SafetyMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        subject={{ threadId: thread.id }}
        name={thread.counterpartName}
        canBlock={!thread.blockId && thread.sendRestriction !== 'former_member'}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
