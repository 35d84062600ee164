import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function VerificationReviewScreen() {
  return <Screen header={<Header title="VerificationReview" />} />;
}
