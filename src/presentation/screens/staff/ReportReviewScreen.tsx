import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useFormatMoney } from '../../../data/queries/config';
import { useReportQuery } from '../../../data/queries/reports';
import { useReportTranscriptQuery } from '../../../data/queries/staff';
import { formatDayAndTime } from '../../../domain/dates';
import { formatConditionAndSize } from '../../../domain/orders';
import { type Report, REPORT_REASON_LABELS } from '../../../domain/reports';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Header } from '../../components/Header';
import { ItemRow } from '../../components/ItemRow';
import { Transcript } from '../../components/messages/Transcript';
import { Notice } from '../../components/Notice';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { CardPlaceholder } from '../../components/Placeholders';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SeparatedText } from '../../components/SeparatedText';
import { RowGroupPlaceholder, Skeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { ReportActions } from './ReportActions';

const OUTCOME_TITLES: Record<Exclude<Report['status'], 'open'>, string> = {
  dismissed: 'This report was dismissed',
  taken_down: 'The listing was taken down',
  revoked: 'Her verification was revoked',
};

function ReportNotice({ report }: { report: Report }) {
  if (report.status !== 'open') {
    return <Notice tone="success" icon="circle-check" title={OUTCOME_TITLES[report.status]} />;
  }
  return report.hasConflictOfInterest ? (
    <Notice
      tone="warning"
      icon="users"
      title="A colleague has to decide this"
      message="You’re involved in this listing or conversation."
    />
  ) : null;
}

function ConversationCard({ reportId }: { reportId: string }) {
  return (
    <Card title="Their conversation" style={styles.conversation}>
      <Transcript query={useReportTranscriptQuery(reportId)} />
      <Text variant="small" color="textMuted" align="center">
        We log who reads this conversation.
      </Text>
    </Card>
  );
}

/** The listing that was reported or discussed. A reported one also shows its content. */
function ListingCard({ report: { listing, subjectType } }: { report: Report }) {
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  return (
    <RowGroup>
      <ItemRow
        photoUrl={listing.thumbnailUrl}
        title={listing.title}
        subtitle={`${formatMoney(listing.priceMinor)} · ${listing.shopName}`}
        status={listing.state === 'removed' && <StatusPill label="Removed" tone="danger" />}
        hasChevron
        onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
      />
      {subjectType === 'listing' && (
        <Column gap="sm" style={styles.listingContent}>
          <SeparatedText variant="label">{formatConditionAndSize(listing)}</SeparatedText>
          <Text selectable color={listing.description ? 'text' : 'textMuted'}>
            {listing.description || 'No description.'}
          </Text>
          <PhotoStrip urls={listing.photoUrls} label="Listing photo" />
        </Column>
      )}
    </RowGroup>
  );
}

function MemberCard({ report }: { report: Report }) {
  const { otherReportCount, upheldReportCount } = report;
  return (
    <Card title="Reported member">
      <DetailRow
        label={report.reportedSide === 'seller' ? 'Seller' : 'Buyer'}
        value={report.reportedName}
      />
      <DetailRow
        label="Verified"
        value={report.reportedVerification === 'approved' ? 'Yes' : 'No'}
      />
      <DetailRow
        label="Other reports"
        value={
          otherReportCount === 0 ? 'None' : `${otherReportCount} (${upheldReportCount} upheld)`
        }
      />
    </Card>
  );
}

function ReportSkeleton() {
  return (
    <Skeleton>
      <CardPlaceholder />
      <RowGroupPlaceholder />
      <CardPlaceholder lineCount={8} />
      <CardPlaceholder />
    </Skeleton>
  );
}

export function ReportReviewScreen({ navigation, route }: ScreenProps<'ReportReview'>) {
  const query = useReportQuery(route.params.reportId);

  function renderReport(report: Report) {
    const { reporterName } = report;
    const isListing = report.subjectType === 'listing';
    const isDecidable = report.allowedActions.length > 0;
    const reportedAt = formatDayAndTime(report.createdAt);
    return (
      <Screen
        header={<Header title={isListing ? 'Reported listing' : 'Reported conversation'} />}
        background="grouped"
        onRefresh={query.refetch}
        footer={
          isDecidable ? (
            <ReportActions report={report} onDecided={navigation.goBack} />
          ) : (
            <Button label="Back to reports" variant="secondary" onPress={navigation.goBack} />
          )
        }
      >
        <ReportNotice report={report} />
        <Card title={reporterName ? `From ${reporterName} · ${reportedAt}` : reportedAt}>
          <Text variant="heading">{REPORT_REASON_LABELS[report.reason]}</Text>
          {report.details ? <Text selectable>{report.details}</Text> : null}
        </Card>
        <ListingCard report={report} />
        {!isListing && isDecidable && <ConversationCard reportId={report.id} />}
        <MemberCard report={report} />
      </Screen>
    );
  }

  return (
    <QueryScreen query={query} title="Report" skeleton={<ReportSkeleton />}>
      {renderReport}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  conversation: { gap: spacing.lg },
  listingContent: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
