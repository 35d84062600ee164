import { useState } from 'react';

import { useDraftValue } from '../../../store/drafts';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';

const WORDING = {
  create: {
    icon: 'trash-2',
    label: 'Discard draft',
    title: 'Discard this draft?',
    message: 'Its photos and details will be cleared from this phone.',
  },
  edit: {
    icon: 'undo-2',
    label: 'Discard changes',
    title: 'Discard your changes?',
    message: 'The form goes back to the listing as it was last saved.',
  },
} as const;

interface Props {
  mode: 'create' | 'edit';
  draftKey: string;
  onDiscard(): void;
}

export function DiscardDraftButton({ mode, draftKey, onDiscard }: Props) {
  const hasDraft = useDraftValue(draftKey) !== undefined;
  const [isConfirming, setIsConfirming] = useState(false);
  const { icon, label, title, message } = WORDING[mode];
  return (
    <>
      {hasDraft && <IconButton icon={icon} label={label} onPress={() => setIsConfirming(true)} />}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={icon}
        tone="danger"
        title={title}
        message={message}
        confirmLabel="Discard"
        cancelLabel="Keep it"
        isAvailableOffline
        onConfirm={() => {
          setIsConfirming(false);
          onDiscard();
        }}
      />
    </>
  );
}
