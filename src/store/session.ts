import { createContext, useContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { DeviceServices } from '../services/DeviceServices';

export const USER_ID_STORAGE_KEY = 'session:user-id';

export interface Session {
  token: string;
  userId: string;
}

export interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** True if the member signed in since the app was launched. */
  isNewSession: boolean;
  /** True after the server has refused the token, until the next sign-in. */
  hasExpired: boolean;
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  /** Forgets the token on this phone. Drafts are kept. */
  endSession(options?: { hasExpired: boolean }): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore({
  tokenStorage,
  keyValueStorage,
}: DeviceServices): SessionStore {
  return createStore<SessionState>(set => ({
    isRestored: false,
    session: null,
    isNewSession: false,
    hasExpired: false,
    async restoreSession() {
      // The keychain outlives an iOS reinstall and key-value storage does not, so a token
      // without a user id belongs to an earlier installation.
      const userId = await keyValueStorage.getItem(USER_ID_STORAGE_KEY);
      const token = userId ? await tokenStorage.getToken().catch(() => null) : null;
      set({ isRestored: true, session: token && userId ? { token, userId } : null });
      if (!userId) {
        await tokenStorage.deleteToken();
      }
    },
    async startSession(session) {
      await tokenStorage.setToken(session.token);
      await keyValueStorage.setItem(USER_ID_STORAGE_KEY, session.userId);
      set({ session, isNewSession: true, hasExpired: false });
    },
    async endSession({ hasExpired } = { hasExpired: false }) {
      set({ session: null, hasExpired });
      await keyValueStorage.removeItem(USER_ID_STORAGE_KEY);
      await tokenStorage.deleteToken();
    },
  }));
}

export const SessionContext = createContext<SessionStore | null>(null);

export function useSession<Selected>(selector: (state: SessionState) => Selected): Selected {
  return useStore(useContext(SessionContext)!, selector);
}
