import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useClaimQueueQuery } from '../../../data/queries/claims';
import { RowGroup } from '../../components/Card';
import { ClaimRow } from '../../components/claims/ClaimRow';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { SearchField } from '../../components/listings/SearchField';
import { PagedList } from '../../components/PagedList';
import { ScreenFrame } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { RowsSkeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { useSearchText } from '../../hooks/useSearchText';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

const STATUS_LABELS = { open: 'Open', decided: 'Decided' };

const EMPTY_STATES = {
  open: {
    icon: 'shield-check',
    tone: 'success',
    title: 'No open claims',
    message: 'New claims appear here, oldest first.',
  },
  decided: {
    icon: 'archive',
    title: 'No decided claims',
    message: 'Refunded and rejected claims appear here, newest first.',
  },
} as const;

export function ClaimQueueScreen({ navigation }: ScreenProps<'ClaimQueue'>) {
  const [status, setStatus] = useState<keyof typeof STATUS_LABELS>('open');
  const { typedText, setTypedText, searchText: reference, applyText } = useSearchText();
  const query = useClaimQueueQuery(reference ? { status, q: reference } : { status });

  return (
    <ScreenFrame header={<Header title="Claims" />} background="grouped">
      <Column gap="md" style={styles.filters}>
        <SegmentedControl options={STATUS_LABELS} value={status} onChange={setStatus} />
        <SearchField
          isOnGroupedBackground
          aria-label="Order reference"
          placeholder="Order reference, like 4F7K-2M"
          shortPlaceholder="Order reference"
          autoCapitalize="characters"
          value={typedText}
          onChangeText={setTypedText}
        />
      </Column>
      <PagedList
        key={status}
        query={query}
        skeleton={<RowsSkeleton detailCount={2} />}
        renderItem={({ item }) => (
          <RowGroup>
            <ClaimRow claim={item} />
          </RowGroup>
        )}
        emptyState={
          reference ? (
            <EmptyState
              icon="search-x"
              title="Nothing found"
              message={`No ${status} claim has this order reference.`}
              action={{ label: 'Clear search', onPress: () => applyText('') }}
            />
          ) : (
            <EmptyState
              {...EMPTY_STATES[status]}
              action={{ label: 'Back to Staff', onPress: navigation.goBack }}
            />
          )
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
