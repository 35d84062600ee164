import { useMutation, useQuery } from '@tanstack/react-query';

import { useSession } from '../../store/session';
import type { Schemas } from '../../types/api';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';

export function usePhoneRegionsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['config', 'phone-regions'],
    queryFn: async () => readData(await api.GET('/phone-regions')).items,
    staleTime: Infinity,
  });
}

export function useRequestCodeMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['CodeRequest']) =>
      api.POST('/auth/request-code', { body }).then(readData),
  });
}

/** Starts the session, which replaces the signed-out screens. */
export function useVerifyCodeMutation() {
  const api = useApi();
  const startSession = useSession(state => state.startSession);
  return useMutation({
    mutationFn: async (body: Schemas['CodeSubmission']) => {
      const { token, user } = readData(await api.POST('/auth/verify', { body }));
      await startSession({ token, userId: user.id });
    },
  });
}

/** Returns a function that signs this phone out at once and asks the server to revoke the token. */
export function useSignOut(): () => Promise<unknown> {
  const api = useApi();
  const token = useSession(state => state.session?.token);
  const endSession = useSession(state => state.endSession);
  // Signing out must work offline. An unrevoked token is then held by nobody, and expires.
  return () =>
    Promise.allSettled([
      endSession(),
      api.POST('/auth/sign-out', { headers: { Authorization: `Bearer ${token}` } }),
    ]);
}
