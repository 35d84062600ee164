import type { UseQueryResult } from '@tanstack/react-query';
import { StatusBar, StyleSheet } from 'react-native';

import { BrandGradient } from '../../components/BrandGradient';
import { LoadFailure } from '../../components/EmptyState';
import { LogoMark } from '../../components/LogoMark';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { spacing } from '../../theme';

/** Continues the splash screen until `queries` have data. */
export function LaunchScreen({ queries }: { queries: UseQueryResult[] }) {
  const failedQuery = queries.find(query => query.isError || query.isPaused);
  if (failedQuery) {
    return (
      <Screen
        header={
          <Column align="center" style={styles.header}>
            <LogoMark size={30} />
          </Column>
        }
      >
        <LoadFailure
          error={failedQuery.error}
          onRetry={() => queries.forEach(query => query.refetch())}
        />
      </Screen>
    );
  }
  return (
    <BrandGradient
      testID="brand-screen"
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.splash}
    >
      <StatusBar barStyle="light-content" />
      <LogoMark size={100} color="onBrand" />
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
