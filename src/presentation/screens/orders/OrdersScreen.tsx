import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function OrdersScreen() {
  return <Screen header={<Header title="Orders" />} />;
}
