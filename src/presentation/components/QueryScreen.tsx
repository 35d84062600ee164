import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorCode } from '../../data/api/ApiError';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { Header, type HeaderProps } from './Header';
import { QueryPlaceholder } from './QueryPlaceholder';
import { type FrameProps, Screen } from './Screen';

interface Props<Data> {
  query: UseQueryResult<Data>;
  /** The header's title until the data arrives. */
  title: string;
  leading?: HeaderProps['leading'];
  background?: FrameProps['background'];
  skeleton: ReactNode;
  /** Stands for a bar between the loaded screen's header and its content. */
  barSkeleton?: ReactNode;
  /** Renders the whole loaded screen, normally a `Screen`. */
  children(data: Data): ReactNode;
}

/** Shows the loading, error and offline states of a screen that depends on one query. */
export function QueryScreen<Data>({
  query,
  title,
  leading,
  background = 'grouped',
  skeleton,
  barSkeleton,
  children,
}: Props<Data>) {
  useRefetchOnFocus(query);
  if (query.data !== undefined && getErrorCode(query.error) !== 'not_found') {
    return children(query.data);
  }
  return (
    <Screen
      header={
        <>
          <Header title={title} leading={leading} />
          {query.isLoading && barSkeleton}
        </>
      }
      background={background}
    >
      <QueryPlaceholder query={query}>{skeleton}</QueryPlaceholder>
    </Screen>
  );
}
