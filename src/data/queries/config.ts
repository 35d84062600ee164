import { useQuery } from '@tanstack/react-query';

import { formatMoney } from '../../domain/money';
import type { Config } from '../../types/api';
import { useApi } from '../api/ApiContext';
import { readData } from '../api/client';
import { PERSISTED } from './persistence';

export function useConfigQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['config'],
    queryFn: () => api.GET('/config').then(readData),
    staleTime: 5 * 60_000,
    ...PERSISTED,
  });
}

/** The deployment's settings and limits. They are loaded before any screen renders. */
export function useConfig(): Config {
  return useConfigQuery().data!;
}

/** Returns a formatter of amounts in the deployment's currency. */
export function useFormatMoney(): (amountMinor: number) => string {
  const { currency } = useConfig();
  return amountMinor => formatMoney(amountMinor, currency);
}
