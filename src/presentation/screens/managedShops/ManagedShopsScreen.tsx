import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function ManagedShopsScreen() {
  return <Screen header={<Header title="ManagedShops" />} />;
}
