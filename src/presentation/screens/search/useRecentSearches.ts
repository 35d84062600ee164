import { useCallback } from 'react';

import { addRecentSearch } from '../../../domain/search';
import { useDraft, useDraftValue } from '../../../store/drafts';

const STORAGE_KEY = 'recent-searches';

interface StoredSearches {
  texts: string[];
}

/** The account's latest searches, kept on this phone with its drafts. */
export function useRecentSearches() {
  const { getDraft, saveDraft, clearDraft } = useDraft<StoredSearches>(STORAGE_KEY);
  const recordSearch = useCallback(
    (text: string) => {
      if (text) {
        saveDraft({ texts: addRecentSearch(getDraft()?.texts ?? [], text) });
      }
    },
    [getDraft, saveDraft],
  );
  const recentSearches = useDraftValue<StoredSearches>(STORAGE_KEY)?.texts ?? [];
  return { recentSearches, recordSearch, clearSearches: clearDraft };
}
