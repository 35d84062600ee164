import { useDraft } from '../../store/drafts';
import { useDeletePhotoFiles } from './useDeletePhotoFiles';

/** Returns a function that deletes the draft under `key` together with its photo files. */
export function useDeleteDraft(key: string): () => void {
  const { getDraft, clearDraft } = useDraft(key);
  const deletePhotoFiles = useDeletePhotoFiles();
  return () => {
    deletePhotoFiles(getDraft()?.photos ?? []);
    clearDraft();
  };
}
