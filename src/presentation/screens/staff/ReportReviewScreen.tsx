import { useFormatMoney } from '../../../data/queries/config';
import { useReportQuery } from '../../../data/queries/reports';
import { useReportTranscriptQuery } from '../../../data/queries/staff';
import { formatDayAndTime } from '../../../domain/dates';
import { type Report, REPORT_REASON_LABELS } from '../../../domain/reports';
import { Card, RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Header } from '../../components/Header';
import { ItemRow } from '../../components/ItemRow';
import { Transcript } from '../../components/messages/Transcript';
import { Notice } from '../../components/Notice';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { CardPlaceholder, RowPlaceholder, Skeleton } from '../../components/Skeleton';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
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
      icon="user-round-x"
      title="A colleague has to decide this"
      message="You’re involved in this listing or conversation."
    />
  ) : null;
}

function ConversationCard({ reportId }: { reportId: string }) {
  return (
    <Card title="Their conversation">
      <Transcript query={useReportTranscriptQuery(reportId)} />
      <Text variant="small" color="textMuted" align="center">
        Reading a conversation is recorded.
      </Text>
    </Card>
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
      <RowGroup>
        <RowPlaceholder />
      </RowGroup>
      <CardPlaceholder />
      <CardPlaceholder />
    </Skeleton>
  );
}

export function ReportReviewScreen({ navigation, route }: ScreenProps<'ReportReview'>) {
  const query = useReportQuery(route.params.reportId);
  const formatMoney = useFormatMoney();

  function renderReport(report: Report) {
    const { listing, reporterName } = report;
    const isListing = report.subjectType === 'listing';
    const isDecidable = report.allowedActions.length > 0;
    const reportedAt = formatDayAndTime(report.createdAt);
    return (
      <Screen
        header={<Header title={isListing ? 'Reported listing' : 'Reported conversation'} />}
        background="grouped"
        onRefresh={query.refetch}
        footer={isDecidable && <ReportActions report={report} onDecided={navigation.goBack} />}
      >
        <ReportNotice report={report} />
        <Card title={reporterName ? `From ${reporterName} · ${reportedAt}` : reportedAt}>
          <Text variant="heading">{REPORT_REASON_LABELS[report.reason]}</Text>
          {report.details ? <Text selectable>{report.details}</Text> : null}
        </Card>
        <RowGroup>
          <ItemRow
            photoUrl={listing.thumbnailUrl}
            title={listing.title}
            subtitle={`${formatMoney(listing.priceMinor)} · ${listing.shopName}`}
            status={listing.state === 'removed' && <StatusPill label="Removed" tone="danger" />}
            onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
          />
        </RowGroup>
        {isListing && (
          <Card title="The listing">
            <PhotoStrip urls={listing.photoUrls} label="Listing photo" size={96} />
            <Text selectable color={listing.description ? 'text' : 'textMuted'}>
              {listing.description || 'No description.'}
            </Text>
          </Card>
        )}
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
