import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createPersistOptions, getCacheStorageKey } from './data/queries/persistence';
import { createQueryClient } from './data/queries/queryClient';
import { useShowToast } from './presentation/components/Toast';
import type { DeviceServices, KeyValueStorage } from './services/DeviceServices';
import { useServices } from './services/ServicesContext';
import { createDraftStore, DraftContext, useDraftStore } from './store/drafts';
import { SessionContext, type SessionStore } from './store/session';

function replaceWrite(
  storage: KeyValueStorage,
  setItem: KeyValueStorage['setItem'],
): KeyValueStorage {
  return {
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    setItem,
  };
}

function createAccountScope(
  { keyValueStorage }: DeviceServices,
  sessionStore: SessionStore,
  userId: string | null,
  onDraftWriteError: () => void,
) {
  const isCurrentAccount = () => (sessionStore.getState().session?.userId ?? null) === userId;
  // The persister throttles its writes, so one can fall due after sign-out has cleared the cache.
  const cacheStorage = replaceWrite(keyValueStorage, async (key, value) =>
    isCurrentAccount() ? keyValueStorage.setItem(key, value) : undefined,
  );
  const draftStorage = replaceWrite(keyValueStorage, (key, value) =>
    keyValueStorage.setItem(key, value).catch(onDraftWriteError),
  );
  return {
    isCurrentAccount,
    queryClient: createQueryClient(),
    persistOptions: createPersistOptions(cacheStorage, userId),
    draftStore: createDraftStore(draftStorage, userId),
  };
}

function RestoredContent({ children }: PropsWithChildren) {
  const isRestoringCache = useIsRestoring();
  const areDraftsRestored = useStore(useDraftStore(), state => state.isRestored);
  return isRestoringCache || !areDraftsRestored ? null : children;
}

/** Supplies one account's query cache and drafts. Mount it with `key={userId}`. */
export function AccountProvider({
  userId,
  children,
}: PropsWithChildren<{ userId: string | null }>) {
  const services = useServices();
  const sessionStore = useContext(SessionContext)!;
  const showToast = useShowToast();
  const [scope] = useState(() =>
    createAccountScope(services, sessionStore, userId, () =>
      showToast('We can’t save drafts. Free up some space on your phone.'),
    ),
  );

  useEffect(
    () => () => {
      if (userId && !scope.isCurrentAccount()) {
        scope.queryClient.clear();
        services.keyValueStorage.removeItem(getCacheStorageKey(userId));
        services.photoStore.deleteTemporaryPhotos();
      }
    },
    [scope, services, userId],
  );

  return (
    <PersistQueryClientProvider client={scope.queryClient} persistOptions={scope.persistOptions}>
      <DraftContext value={scope.draftStore}>
        <RestoredContent>{children}</RestoredContent>
      </DraftContext>
    </PersistQueryClientProvider>
  );
}
