import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useFormatMoney } from '../../../data/queries/config';
import type { ClaimReview } from '../../../domain/claims';
import { formatConditionAndSize } from '../../../domain/orders';
import { formatCount } from '../../../domain/text';
import { Card, Divider } from '../../components/Card';
import { REASON_WORDING } from '../../components/claims/reasons';
import { ERASED_STATEMENT_TEXT } from '../../components/claims/StatementCard';
import { Photo } from '../../components/Photo';
import { SeparatedText } from '../../components/SeparatedText';
import { Column, Row } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { radii, sizes, spacing, useTheme } from '../../theme';

interface SideProps {
  title: string;
  photoUrls: string[];
  text: string | null;
  /** Shown when `text` is empty. */
  emptyText: string;
  details: string;
}

function EvidenceSide({ title, photoUrls, text, emptyText, details }: SideProps) {
  const navigation = useNavigation();
  const photoCount = formatCount(photoUrls.length, 'photo');
  return (
    <Column gap="sm" flex={useTheme().isLargeText ? undefined : 1}>
      <Text variant="label" color="textMuted" role="heading">
        {title}
      </Text>
      <Touchable
        aria-label={`${title}: enlarge ${photoCount}`}
        disabled={photoUrls.length === 0}
        onPress={() => navigation.navigate('PhotoViewer', { urls: photoUrls, index: 0 })}
      >
        <Photo uri={photoUrls[0]} style={styles.photo} />
        <View style={styles.count}>
          <StatusPill tone="overlay" icon="zoom-in" label={photoCount} />
        </View>
      </Touchable>
      <SeparatedText variant="label">{details}</SeparatedText>
      <Text selectable variant="small" color={text ? 'text' : 'textMuted'}>
        {text ? `“${text}”` : emptyText}
      </Text>
    </Column>
  );
}

/** The listing as it was sold, beside the buyer's evidence. */
export function EvidenceComparison({ review }: { review: ClaimReview }) {
  const { order, listing } = review;
  const formatMoney = useFormatMoney();
  const isNarrowScreen = useIsNarrowScreen();
  const Layout = useTheme().isLargeText ? Column : Row;
  return (
    <Card>
      <Column>
        <Text variant="bodyStrong">{order.title}</Text>
        <SeparatedText selectable variant="small" color="textMuted">
          {`Order ${order.referenceCode} · ${formatCount(order.quantity, 'item')} · ${formatMoney(order.totalMinor)}`}
        </SeparatedText>
      </Column>
      <Divider />
      <Layout gap="md" align="stretch">
        <EvidenceSide
          title={isNarrowScreen ? 'As listed' : 'As listed when sold'}
          photoUrls={listing.photoUrls}
          details={formatConditionAndSize(listing)}
          text={listing.description}
          emptyText="No description."
        />
        <EvidenceSide
          title="Buyer’s report"
          photoUrls={review.photoUrls}
          details={REASON_WORDING[review.reason].label}
          text={review.text}
          emptyText={ERASED_STATEMENT_TEXT}
        />
      </Layout>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: sizes.cardPhotoAspectRatio, borderRadius: radii.thumbnail },
  count: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
