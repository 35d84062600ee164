import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function DeleteAccountScreen() {
  return <Screen header={<Header title="DeleteAccount" />} />;
}
