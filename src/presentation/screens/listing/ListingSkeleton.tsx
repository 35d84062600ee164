import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { CardPlaceholder } from '../../components/Placeholders';
import { ScreenFooter } from '../../components/Screen';
import {
  RowGroupPlaceholder,
  Skeleton,
  SkeletonBlock,
  SkeletonLine,
} from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { SUMMARY_OVERLAP } from './PhotoCarousel';

function DetailsPlaceholder() {
  return (
    <>
      <RowGroupPlaceholder leading="avatar" />
      <CardPlaceholder />
    </>
  );
}

/** The shape of the seller and the description, which a cached card lacks. */
export function ListingDetailsSkeleton() {
  return (
    <Skeleton>
      <DetailsPlaceholder />
    </Skeleton>
  );
}

export function ListingActionsSkeleton() {
  const styles = useStyles();
  return (
    <ScreenFooter>
      <Row gap="sm" isWrapping>
        <SkeletonBlock radius={radii.pill} style={styles.button} />
        <SkeletonBlock radius={radii.pill} style={styles.button} />
      </Row>
    </ScreenFooter>
  );
}

/** The whole screen, for a listing without a cached card. */
export function ListingSkeleton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={styles.page}>
        <Skeleton gap={0}>
          <SkeletonBlock radius={0} style={styles.photo} />
          <Column gap="md" style={styles.content}>
            <Card>
              <SkeletonBlock width={96} height={36} radius={radii.pill} />
              <SkeletonLine variant="title" width="70%" />
              <SkeletonLine variant="small" width="55%" />
            </Card>
            <DetailsPlaceholder />
          </Column>
        </Skeleton>
      </View>
      <View style={[styles.backButton, { top: top + spacing.xs }]}>
        <IconButton
          icon="chevron-left"
          label="Back"
          variant="floating"
          onPress={navigation.goBack}
        />
      </View>
      <ListingActionsSkeleton />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  screen: { flex: 1, backgroundColor: colors.groupedBackground },
  page: { flex: 1, overflow: 'hidden' },
  photo: { aspectRatio: sizes.cardPhotoAspectRatio },
  content: { marginTop: -SUMMARY_OVERLAP, paddingHorizontal: spacing.gutter },
  backButton: { position: 'absolute', left: spacing.gutter },
  button: { flexGrow: 1, flexBasis: isLargeText ? '100%' : 0, height: sizes.button },
}));
