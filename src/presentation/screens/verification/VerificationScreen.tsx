import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function VerificationScreen() {
  return <Screen header={<Header title="Verification" />} />;
}
