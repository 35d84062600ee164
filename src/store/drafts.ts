import { createContext, useContext, useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';

import type { FormPhoto } from '../domain/photos';
import type { KeyValueStorage } from '../services/DeviceServices';

/** Raise it, and add a tested `migrate` option, when the shape of any draft changes. */
const DRAFT_FORMAT_VERSION = 1;

/** A draft that has photos keeps them in `photos`, where account deletion finds their files. */
export type Draft = object & { photos?: FormPhoto[] };

interface DraftState {
  isRestored: boolean;
  drafts: Record<string, Draft | undefined>;
}

/** Creates the store of one account's drafts, written to the phone on every change. */
export function createDraftStore(storage: KeyValueStorage, userId: string | null) {
  const store = createStore<DraftState>()(
    persist((): DraftState => ({ isRestored: false, drafts: {} }), {
      name: `drafts:${userId ?? 'signed-out'}`,
      version: DRAFT_FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
      partialize: ({ drafts }) => ({ drafts }),
      onRehydrateStorage: () => () => {
        store.setState({ isRestored: true });
      },
    }),
  );
  return store;
}

export type DraftStore = ReturnType<typeof createDraftStore>;

export const DraftContext = createContext<DraftStore | null>(null);

export function useDraftStore(): DraftStore {
  return useContext(DraftContext)!;
}

export interface DraftAccessors<Values> {
  getDraft(): Values | undefined;
  saveDraft(values: Values): void;
  /** Removes the draft but not its photo files. */
  clearDraft(): void;
}

/** Gives stable accessors of the draft under `key`. Saving does not re-render the caller. */
export function useDraft<Values extends Draft>(key: string): DraftAccessors<Values> {
  const store = useDraftStore();
  return useMemo(() => {
    const setDraft = (values: Values | undefined) => {
      store.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: values } }));
    };
    return {
      getDraft: () => store.getState().drafts[key] as Values | undefined,
      saveDraft: setDraft,
      clearDraft: () => setDraft(undefined),
    };
  }, [store, key]);
}

/** Subscribes to the ids that follow `keyPrefix` in the keys of the existing drafts. */
export function useDraftIds(keyPrefix: string): string[] {
  return useStore(
    useDraftStore(),
    useShallow(({ drafts }) =>
      Object.keys(drafts)
        .filter(key => key.startsWith(keyPrefix) && drafts[key])
        .map(key => key.slice(keyPrefix.length)),
    ),
  );
}

/** Subscribes to the draft under `key`. */
export function useDraftValue<Values extends Draft>(key: string): Values | undefined {
  return useStore(useDraftStore(), state => state.drafts[key]) as Values | undefined;
}
