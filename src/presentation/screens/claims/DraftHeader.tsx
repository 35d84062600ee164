import { useNavigation } from '@react-navigation/native';

import { DiscardDraftButton } from '../../components/DiscardDraftButton';
import { Header } from '../../components/Header';
import { useDeleteDraft } from '../../hooks/useDeleteDraft';

interface Props {
  title: string;
  draftKey: string;
  isSubmitting: boolean;
}

/** The header of a form that keeps its draft when closed, with a button to discard the draft. */
export function DraftHeader({ title, draftKey, isSubmitting }: Props) {
  const navigation = useNavigation();
  const deleteDraft = useDeleteDraft(draftKey);

  function discardDraft() {
    deleteDraft();
    navigation.goBack();
  }

  return (
    <Header
      title={title}
      leading="close"
      trailing={
        !isSubmitting && (
          <DiscardDraftButton mode="statement" draftKey={draftKey} onDiscard={discardDraft} />
        )
      }
    />
  );
}
