import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useClaimQueueQuery } from '../../../data/queries/claims';
import { listPageItems } from '../../../data/queries/pagination';
import { RowGroup } from '../../components/Card';
import { ClaimRow } from '../../components/claims/ClaimRow';
import { ListRow } from '../../components/ListRow';
import { SectionPlaceholder } from '../../components/SectionPlaceholder';
import { RowGroupSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { spacing } from '../../theme';

const CLAIM_COUNT = 3;

/** The head of the claims queue, reloaded whenever the polled `openCount` changes. */
export function OldestClaims({ openCount }: { openCount: number }) {
  const query = useClaimQueueQuery({ status: 'open' });
  const { refetch } = query;
  const claims = listPageItems(query.data).slice(0, CLAIM_COUNT);
  useRefetchOnFocus(query);
  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [openCount, refetch]);

  function renderContent() {
    if (!query.data) {
      return (
        <SectionPlaceholder query={query} subject="the claims">
          <RowGroupSkeleton rowCount={Math.min(openCount, CLAIM_COUNT) || 1} detailCount={2} />
        </SectionPlaceholder>
      );
    }
    return (
      <RowGroup>
        {claims.length === 0 && <ListRow icon="circle-check" label="No claims are waiting" />}
        {claims.map(claim => (
          <ClaimRow key={claim.id} claim={claim} />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <Text variant="heading" role="heading" style={styles.heading}>
        Oldest claims
      </Text>
      {renderContent()}
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm } });
