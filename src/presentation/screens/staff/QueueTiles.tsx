import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Schemas } from '../../../types/api';
import { IconCircle } from '../../components/IconCircle';
import {
  RowGroupPlaceholder,
  Skeleton,
  SkeletonBlock,
  SkeletonLine,
} from '../../components/Skeleton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook, radii, sizes, spacing } from '../../theme';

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

export function StaffHomeSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton>
      <Row isWrapping style={styles.grid}>
        {TILES.map(({ queue }) => (
          <View key={queue} style={[styles.cell, styles.tile]}>
            <SkeletonBlock width={44} height={44} radius={radii.pill} />
            <SkeletonLine width="60%" />
          </View>
        ))}
      </Row>
      <RowGroupPlaceholder rowCount={2} leading="icon" detailCount={0} />
      <View style={styles.heading}>
        <SkeletonLine variant="heading" width="35%" />
      </View>
      <RowGroupPlaceholder rowCount={3} detailCount={2} />
    </Skeleton>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  grid: { gap: sizes.listGap },
  heading: { marginTop: spacing.sm },
  cell: { flexGrow: 1, flexBasis: isLargeText ? '100%' : '40%' },
  tile: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
