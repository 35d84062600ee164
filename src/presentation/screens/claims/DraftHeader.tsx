import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDraftValue } from '../../../store/drafts';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { useDeleteDraft } from '../../hooks/useDeleteDraft';

interface Props {
  title: string;
  draftKey: string;
  isSubmitting: boolean;
}

/** The header of a form that keeps its draft when closed, with a button to discard the draft. */
export function DraftHeader({ title, draftKey, isSubmitting }: Props) {
  const navigation = useNavigation();
  const hasDraft = useDraftValue(draftKey) !== undefined;
  const deleteDraft = useDeleteDraft(draftKey);
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft() {
    setIsConfirming(false);
    deleteDraft();
    navigation.goBack();
  }

  return (
    <>
      <Header
        title={title}
        leading="close"
        trailing={
          hasDraft && (
            <IconButton
              icon="trash-2"
              label="Discard draft"
              isDisabled={isSubmitting}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="trash-2"
        tone="danger"
        title="Discard this draft?"
        message="What you wrote and the photos you added will be removed. Nothing has been sent."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        onConfirm={discardDraft}
        isAvailableOffline
      />
    </>
  );
}
