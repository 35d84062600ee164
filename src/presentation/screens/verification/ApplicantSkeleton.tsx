import { StyleSheet } from 'react-native';

import { Card, Divider } from '../../components/Card';
import { DetailRowsPlaceholder, NoticePlaceholder } from '../../components/Placeholders';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { Row } from '../../components/Stack';
import { radii, sizes } from '../../theme';

export function ApplicantSkeleton() {
  return (
    <Skeleton>
      <Row gap="md">
        <SkeletonBlock radius={radii.photo} style={styles.photo} />
        <SkeletonBlock radius={radii.photo} style={styles.photo} />
      </Row>
      <Card>
        <SkeletonLine variant="title" width="50%" />
        <Divider />
        <DetailRowsPlaceholder rowCount={4} />
      </Card>
      <NoticePlaceholder />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, aspectRatio: sizes.cardPhotoAspectRatio } });
