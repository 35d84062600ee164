import { useState } from 'react';

import { useBlockMutation } from '../../../data/queries/blocks';
import type { SafetySubject } from '../../../domain/reports';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { ConfirmSheet } from '../ConfirmSheet';
import { useShowToast } from '../Toast';
import { ReportSheet } from './ReportSheet';

interface Props {
  isOpen: boolean;
  onClose(): void;
  subject: SafetySubject;
  /** The other member's shop name or first name. */
  name: string;
  /** False for a member who is already blocked or has left. */
  canBlock?: boolean;
  onBlocked?(): void;
}

/** The Report and Block menu of a listing or a conversation. Keep it mounted while closed. */
export function SafetyMenu({ isOpen, onClose, subject, name, canBlock = true, onBlocked }: Props) {
  const showToast = useShowToast();
  const blockMutation = useBlockMutation();
  const [openSheet, setOpenSheet] = useState<'report' | 'block' | null>(null);
  const subjectType = 'listingId' in subject ? 'listing' : 'conversation';

  function closeSheet() {
    setOpenSheet(null);
    blockMutation.reset();
  }

  function blockMember() {
    blockMutation.mutate(subject, {
      onSuccess: () => {
        setOpenSheet(null);
        showToast(`${name} is blocked.`);
        onBlocked?.();
      },
    });
  }

  const reportAction: SheetAction = {
    label: `Report ${subjectType}`,
    description: 'Ask our team to take a look',
    icon: 'flag',
    onPress: () => setOpenSheet('report'),
  };
  const blockAction: SheetAction = {
    label: `Block ${name}`,
    description: 'Stop messages and new orders',
    icon: 'ban',
    isDestructive: true,
    onPress: () => setOpenSheet('block'),
  };

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={name}
        actions={canBlock ? [reportAction, blockAction] : [reportAction]}
      />
      <ReportSheet
        isOpen={openSheet === 'report'}
        onClose={closeSheet}
        subject={subject}
        subjectType={subjectType}
      />
      <ConfirmSheet
        isOpen={openSheet === 'block'}
        onClose={closeSheet}
        icon="ban"
        tone="danger"
        title={`Block ${name}?`}
        message="This stops messages and new orders, and hides each other’s listings. Open orders and claims carry on. You can unblock her in Profile."
        confirmLabel="Block"
        onConfirm={blockMember}
        isBusy={blockMutation.isPending}
        error={blockMutation.error}
      />
    </>
  );
}
