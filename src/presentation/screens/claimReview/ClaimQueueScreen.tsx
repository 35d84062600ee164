import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function ClaimQueueScreen() {
  return <Screen header={<Header title="ClaimQueue" />} />;
}
