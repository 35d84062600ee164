import { useReportQueueQuery } from '../../../data/queries/reports';
import { formatAge } from '../../../domain/dates';
import { REPORT_REASON_LABELS } from '../../../domain/reports';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ItemRow } from '../../components/ItemRow';
import { PagedList } from '../../components/PagedList';
import { ScreenFrame } from '../../components/Screen';
import { RowsSkeleton } from '../../components/Skeleton';
import { StatusPill } from '../../components/StatusPill';
import type { ScreenProps } from '../../navigation/routes';

export function ReportQueueScreen({ navigation }: ScreenProps<'ReportQueue'>) {
  return (
    <ScreenFrame header={<Header title="Reports" />} background="grouped">
      <PagedList
        query={useReportQueueQuery()}
        skeleton={<RowsSkeleton detailCount={2} />}
        renderItem={({ item: report }) => {
          const isListing = report.subjectType === 'listing';
          return (
            <RowGroup>
              <ItemRow
                photoUrl={report.listing.thumbnailUrl}
                title={
                  isListing ? report.listing.title : `Conversation with ${report.reportedName}`
                }
                subtitle={`${REPORT_REASON_LABELS[report.reason]}\n${formatAge(report.createdAt)} ago`}
                status={
                  isListing ? (
                    <StatusPill label="Listing" tone="neutral" />
                  ) : (
                    <StatusPill label="Messages" tone="primary" />
                  )
                }
                onPress={() => navigation.navigate('ReportReview', { reportId: report.id })}
              />
            </RowGroup>
          );
        }}
        emptyState={
          <EmptyState
            icon="circle-check"
            tone="success"
            title="No open reports"
            message="Listings and conversations that members report appear here, oldest first."
            action={{ label: 'Back to Staff', onPress: navigation.goBack }}
          />
        }
      />
    </ScreenFrame>
  );
}
