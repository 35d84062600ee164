import { StyleSheet } from 'react-native';

import { useFormatMoney } from '../../../data/queries/config';
import { useEarningsQuery } from '../../../data/queries/earnings';
import { formatDay } from '../../../domain/dates';
import type { Schemas } from '../../../types/api';
import { BrandGradient } from '../../components/BrandGradient';
import { Icon } from '../../components/Icon';
import { SectionPlaceholder } from '../../components/SectionPlaceholder';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { radii, spacing, type TextVariant, useTheme } from '../../theme';

function formatNextPayout(earnings: Schemas['EarningsResponse']): string {
  if (!earnings.nextPayout) {
    return earnings.failedPayout ? 'On hold' : 'None due';
  }
  if (!earnings.payoutAccountLastFour) {
    return 'On hold';
  }
  const { dueAt } = earnings.nextPayout;
  return new Date(dueAt) <= new Date() ? 'On its way' : formatDay(dueAt);
}

interface FigureProps {
  label: string;
  value: string;
  caption?: string;
  variant: TextVariant;
}

function Figure({ label, value, caption, variant }: FigureProps) {
  return (
    <Column accessible flex={useTheme().isLargeText ? undefined : 1}>
      <Text variant="small" color="onBrand">
        {label}
      </Text>
      <Text variant={variant} color="onBrand">
        {value}
      </Text>
      {caption ? (
        <Text variant="small" color="onBrand">
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}

export function EarningsSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={useTheme().isLargeText ? 420 : 190} radius={radii.sheet} />
    </Skeleton>
  );
}

export function EarningsCard({ shopName }: { shopName: string | null }) {
  const query = useEarningsQuery();
  const formatMoney = useFormatMoney();
  const { isLargeText } = useTheme();
  const Layout = isLargeText ? Column : Row;
  const earnings = query.data;
  useRefetchOnFocus(query);
  if (!earnings) {
    return (
      <SectionPlaceholder query={query} subject="your earnings">
        <EarningsSkeleton />
      </SectionPlaceholder>
    );
  }
  return (
    <BrandGradient style={[styles.card, isLargeText && styles.stackedCard]}>
      {shopName && (
        <Row gap="sm">
          <Icon name="store" size={16} color="onBrand" />
          <Text variant="bodyStrong" color="onBrand" style={styles.name}>
            {shopName}
          </Text>
        </Row>
      )}
      <Layout>
        <Figure label="Total earnings" value={formatMoney(earnings.totalMinor)} variant="display" />
      </Layout>
      <Layout gap="lg" align="stretch">
        <Figure
          label="Pending"
          value={formatMoney(earnings.pendingMinor)}
          caption={earnings.pendingMinor > 0 ? 'From open orders' : undefined}
          variant="heading"
        />
        <Figure
          label="Next payout"
          value={formatNextPayout(earnings)}
          caption={earnings.nextPayout ? formatMoney(earnings.nextPayout.amountMinor) : undefined}
          variant="heading"
        />
      </Layout>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.sheet },
  stackedCard: { gap: spacing.lg },
  name: { flexShrink: 1 },
});
