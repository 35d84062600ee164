import { StyleSheet } from 'react-native';

import { radii } from '../../theme';
import { Skeleton, SkeletonBlock } from '../Skeleton';

export function MessagesSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="66%" height={62} radius={radii.card} style={styles.outgoing} />
      <SkeletonBlock width="72%" height={62} radius={radii.card} />
      <SkeletonBlock width="40%" height={42} radius={radii.card} />
      <SkeletonBlock width="48%" height={42} radius={radii.card} style={styles.outgoing} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ outgoing: { alignSelf: 'flex-end' } });
