import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function VerificationQueueScreen() {
  return <Screen header={<Header title="VerificationQueue" />} />;
}
