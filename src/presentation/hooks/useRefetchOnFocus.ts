import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Refetches a stale query when its screen is shown again. */
export function useRefetchOnFocus({
  isStale,
  refetch,
}: Pick<UseQueryResult, 'isStale' | 'refetch'>): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isStale) {
      return navigation.addListener('focus', () => refetch({ cancelRefetch: false }));
    }
  }, [navigation, isStale, refetch]);
}
