import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function StaffHomeScreen() {
  return <Screen header={<Header title="StaffHome" />} />;
}
