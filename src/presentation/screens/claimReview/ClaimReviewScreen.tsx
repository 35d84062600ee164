import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function ClaimReviewScreen() {
  return <Screen header={<Header title="ClaimReview" />} />;
}
