import { useIsFocused } from '@react-navigation/native';

import { useMe } from '../../../data/queries/me';
import { useInboxQuery } from '../../../data/queries/threads';
import { EmptyState } from '../../components/EmptyState';
import { LargeHeader } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { ScreenFrame } from '../../components/Screen';
import type { TabScreenProps } from '../../navigation/routes';
import { InboxRow, InboxSkeleton } from './InboxRow';
import { VerificationPrompt } from './VerificationPrompt';

export function InboxScreen({ navigation }: TabScreenProps<'Messages'>) {
  const query = useInboxQuery({ isPolling: useIsFocused() });
  const isApproved = useMe().verification === 'approved';
  return (
    <ScreenFrame header={<LargeHeader title="Messages" />} background="grouped">
      <PagedList
        query={query}
        skeleton={<InboxSkeleton />}
        renderItem={({ item }) => (
          <InboxRow
            thread={item}
            onPress={() => navigation.navigate('Thread', { threadId: item.id })}
          />
        )}
        emptyState={
          isApproved ? (
            <EmptyState
              icon="message-circle"
              title="No messages yet"
              message="Tap Message seller on a listing to ask about it. Questions about your own items arrive here too."
              action={{ label: 'Browse listings', onPress: () => navigation.navigate('Home') }}
            />
          ) : (
            <VerificationPrompt />
          )
        }
      />
    </ScreenFrame>
  );
}
