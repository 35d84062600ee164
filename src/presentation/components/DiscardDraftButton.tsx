import { useState } from 'react';

import { useDraftValue } from '../../store/drafts';
import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';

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
  statement: {
    icon: 'trash-2',
    label: 'Discard draft',
    title: 'Discard this draft?',
    message: 'What you wrote and the photos you added will be removed. Nothing has been sent.',
  },
} as const;

interface Props {
  mode: keyof typeof WORDING;
  draftKey: string;
  onDiscard(): void;
}

/** A header button that confirms before it discards the draft under `draftKey`, if there is one. */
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
