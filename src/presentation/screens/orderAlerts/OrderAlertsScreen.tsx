import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function OrderAlertsScreen() {
  return <Screen header={<Header title="OrderAlerts" />} />;
}
