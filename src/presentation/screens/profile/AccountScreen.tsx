import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function AccountScreen() {
  return <Screen header={<Header title="Profile" />} />;
}
