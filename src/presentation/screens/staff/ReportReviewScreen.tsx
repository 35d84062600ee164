import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function ReportReviewScreen() {
  return <Screen header={<Header title="ReportReview" />} />;
}
