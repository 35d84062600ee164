import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function ClaimFormScreen() {
  return <Screen header={<Header title="ClaimForm" />} />;
}
