import { useIsFocused } from '@react-navigation/native';

import { getErrorCode } from '../../../data/api/ApiError';
import { useMe } from '../../../data/queries/me';
import { useThreadIdQuery, useThreadQuery } from '../../../data/queries/threads';
import type { Schemas } from '../../../types/api';
import { Header } from '../../components/Header';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { Conversation } from './Conversation';
import { ConversationSkeleton } from './ConversationSkeleton';
import { VerificationPrompt } from './VerificationPrompt';

const LOADING_PROPS = {
  title: 'Messages',
  background: 'plain',
  skeleton: <ConversationSkeleton />,
} as const;

function ThreadById({ threadId }: { threadId: string }) {
  const query = useThreadQuery(threadId, { isPolling: useIsFocused() });
  return (
    <QueryScreen query={query} {...LOADING_PROPS}>
      {thread => <Conversation key={thread.id} thread={thread} />}
    </QueryScreen>
  );
}

function ThreadBySubject({ subject }: { subject: Schemas['ThreadOpenRequest'] }) {
  const query = useThreadIdQuery(subject);
  const isApproved = useMe().verification === 'approved';
  if (!isApproved && getErrorCode(query.error) === 'verification_required') {
    return (
      <Screen header={<Header title={LOADING_PROPS.title} />}>
        <VerificationPrompt />
      </Screen>
    );
  }
  return (
    <QueryScreen query={query} {...LOADING_PROPS}>
      {threadId => <ThreadById threadId={threadId} />}
    </QueryScreen>
  );
}

export function ThreadScreen({ route: { params } }: ScreenProps<'Thread'>) {
  return 'threadId' in params ? (
    <ThreadById threadId={params.threadId} />
  ) : (
    <ThreadBySubject subject={params} />
  );
}
