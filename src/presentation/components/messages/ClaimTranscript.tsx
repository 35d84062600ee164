import { useState } from 'react';

import { getErrorCode } from '../../../data/api/ApiError';
import { useClaimTranscriptQuery } from '../../../data/queries/staff';
import { formatCount } from '../../../domain/text';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Transcript } from './Transcript';

function describeMessageCount(messageCount: number | undefined): string | undefined {
  if (messageCount === undefined) {
    return undefined;
  }
  return messageCount === 0 ? 'None' : formatCount(messageCount, 'message');
}

/** A row that opens the messages between the buyer and the seller of a claim's order. */
export function ClaimTranscript({ claimId }: { claimId: string }) {
  const query = useClaimTranscriptQuery(claimId);
  const [isOpen, setIsOpen] = useState(false);
  const messageCount = query.data?.pages[0].messageCount;
  if (getErrorCode(query.error) === 'conflict_of_interest') {
    return null;
  }
  return (
    <>
      <RowGroup>
        <ListRow
          icon="message-circle"
          label="Their messages"
          value={describeMessageCount(messageCount)}
          onPress={messageCount === 0 ? undefined : () => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Their messages">
        <Transcript query={query} />
      </Sheet>
    </>
  );
}
