import { useNavigation } from '@react-navigation/native';

import type { Thread } from '../../../domain/messages';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { OfflineHint } from '../../components/Offline';
import { UnblockButton } from '../../components/safety/UnblockButton';
import { Column } from '../../components/Stack';

/** Replaces the composer, and says why the member cannot send. */
export function RestrictionNotice({ thread }: { thread: Thread }) {
  const navigation = useNavigation();
  const { blockId, sendRestriction, counterpartName } = thread;
  if (blockId) {
    return (
      <Column gap="sm">
        <Notice
          tone="neutral"
          icon="ban"
          message={`You blocked ${counterpartName}. You can’t message each other.`}
        />
        <OfflineHint />
        <UnblockButton blockId={blockId} name={counterpartName} />
      </Column>
    );
  }
  if (sendRestriction) {
    const message =
      sendRestriction === 'former_member'
        ? 'This member has left Sorella.'
        : 'You can’t message this member.';
    return <Notice tone="neutral" icon="message-circle-off" message={message} />;
  }
  return (
    <Column gap="sm">
      <Notice tone="warning" icon="shield-alert" message="Finish verification to continue." />
      <Button
        label="Open verification"
        variant="secondary"
        size="compact"
        onPress={() => navigation.navigate('Verification')}
      />
    </Column>
  );
}
