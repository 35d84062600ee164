import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function ManagedOrdersScreen() {
  return <Screen header={<Header title="ManagedOrders" />} />;
}
