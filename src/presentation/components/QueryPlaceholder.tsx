import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { LoadFailure } from './EmptyState';

export interface PlaceholderProps extends PropsWithChildren {
  query: Pick<UseQueryResult, 'isError' | 'isPaused' | 'error'> & { refetch(): unknown };
}

/** Stands in for a query's missing data: `children` while it loads, and otherwise why it failed. */
export function QueryPlaceholder({ query, children }: PlaceholderProps) {
  return query.isError || query.isPaused ? (
    <LoadFailure error={query.error} onRetry={query.refetch} />
  ) : (
    children
  );
}
