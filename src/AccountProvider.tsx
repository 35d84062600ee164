import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createPersistOptions, getCacheStorageKey } from './data/queries/persistence';
import { createQueryClient } from './data/queries/queryClient';
import type { DeviceServices, KeyValueStorage } from './services/DeviceServices';
import { useServices } from './services/ServicesContext';
import { createDraftStore, DraftContext, useDraftStore } from './store/drafts';
import { SessionContext, type SessionStore } from './store/session';

function createAccountScope(
  { keyValueStorage }: DeviceServices,
  sessionStore: SessionStore,
  userId: string | null,
) {
  const isCurrentAccount = () => (sessionStore.getState().session?.userId ?? null) === userId;
  // The persister throttles its writes, so one can fall due after sign-out has cleared the cache.
  const cacheStorage: KeyValueStorage = {
    getItem: key => keyValueStorage.getItem(key),
    removeItem: key => keyValueStorage.removeItem(key),
    setItem: async (key, value) =>
      isCurrentAccount() ? keyValueStorage.setItem(key, value) : undefined,
  };
  return {
    isCurrentAccount,
    queryClient: createQueryClient(),
    persistOptions: createPersistOptions(cacheStorage, userId),
    draftStore: createDraftStore(keyValueStorage, userId),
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
  const [scope] = useState(() => createAccountScope(services, sessionStore, userId));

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
