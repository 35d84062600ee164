import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../../types/api';
import { RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { RowPlaceholder, Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook, radii, spacing } from '../../theme';

const TILE_HEIGHT = 102;
const TILES = [
  { queue: 'claims', label: 'Claims', icon: 'shield-alert', tone: 'danger', route: 'ClaimQueue' },
  {
    queue: 'verifications',
    label: 'Verifications',
    icon: 'id-card',
    tone: 'primary',
    route: 'VerificationQueue',
  },
  {
    queue: 'managedShops',
    label: 'Managed shops',
    icon: 'store',
    tone: 'primary',
    route: 'ManagedShops',
  },
  { queue: 'reports', label: 'Reports', icon: 'flag', tone: 'warning', route: 'ReportQueue' },
] as const;

export function QueueTiles({ counts }: { counts: Schemas['StaffQueueCounts'] }) {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Row isWrapping align="stretch" style={styles.grid}>
      {TILES.map(({ queue, label, icon, tone, route }) => (
        <Touchable
          key={queue}
          aria-label={`${label}, ${counts[queue]} waiting`}
          onPress={() => navigation.navigate(route)}
          style={[styles.cell, styles.tile]}
        >
          <Row justify="space-between">
            <IconCircle icon={icon} tone={tone} />
            <Text variant="title" color={counts[queue] > 0 ? 'text' : 'textMuted'}>
              {counts[queue].toLocaleString()}
            </Text>
          </Row>
          <Text variant="bodyStrong">{label}</Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function QueueTilesSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton>
      <Row isWrapping style={styles.grid}>
        {TILES.map(({ queue }) => (
          <SkeletonBlock key={queue} height={TILE_HEIGHT} radius={radii.card} style={styles.cell} />
        ))}
      </Row>
      <RowGroup>
        <RowPlaceholder leading="icon" />
        <RowPlaceholder leading="icon" />
      </RowGroup>
    </Skeleton>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  grid: { gap: 10 },
  cell: { flexGrow: 1, flexBasis: isLargeText ? '100%' : '40%' },
  tile: { gap: spacing.sm, padding: 14, borderRadius: radii.card, backgroundColor: colors.card },
}));
