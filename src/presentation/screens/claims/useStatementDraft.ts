import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { StatementValues } from '../../../domain/claimForm';
import { useDraft } from '../../../store/drafts';
import { useDeletePhotoFiles } from '../../hooks/useDeletePhotoFiles';

/** Gives the saved draft of a claim or a reply, and a function that deletes it with its files. */
export function useStatementDraft<Values extends StatementValues>(draftKey: string) {
  const { getDraft, clearDraft } = useDraft<Values>(draftKey);
  const deletePhotoFiles = useDeletePhotoFiles();

  function deleteDraft() {
    deletePhotoFiles(getDraft()?.photos ?? []);
    clearDraft();
  }

  return { getDraft, deleteDraft };
}

/** Saves the values of `form` under `draftKey` on every change. */
export function useDraftAutosave<Values extends StatementValues, Output>(
  draftKey: string,
  { subscribe }: UseFormReturn<Values, unknown, Output>,
): void {
  const { saveDraft } = useDraft<Values>(draftKey);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // `name` is absent when the form's state changes without an edit, as on submit.
        callback: ({ name, values }) => name && saveDraft(values),
      }),
    [subscribe, saveDraft],
  );
}
