import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function PayoutAccountScreen() {
  return <Screen header={<Header title="PayoutAccount" />} />;
}
