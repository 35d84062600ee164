import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { User } from '../../../src/types/api';
import { options } from '../options';

const POLL_INTERVAL_MS = 2000;

export interface PanelAccount extends Pick<User, 'id' | 'role' | 'verification'> {
  name: string | null;
  shopName: string | null;
}

/** The body of `GET /dev/panel`. Dev routes are not part of `openapi.json`. */
export interface PanelState {
  time: string;
  accounts: PanelAccount[];
  parcels: { id: string; referenceCode: string; title: string; isPickedUp: boolean }[];
  lastCode: { phone: string; code: string } | null;
  mail: { recipient: string; subject: string; body: string }[];
  chargeOutcome: string;
  refundOutcome: string;
  payoutOutcome: string;
  bookingOutcome: string;
}

export async function callDevRoute<Result>(
  method: string,
  path: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(`${options.apiUrl}/dev${path}`, {
    method,
    headers: body && { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} /dev${path} returned ${response.status}`);
  }
  return response.json();
}

export function usePanelStateQuery() {
  return useQuery({
    queryKey: ['panel'],
    queryFn: () => callDevRoute<PanelState>('GET', '/panel'),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Sends a body to a dev route, and stays pending until the panel shows the result. */
export function useDevMutation(method: 'POST' | 'PUT', path: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: object) => callDevRoute(method, path, body),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
