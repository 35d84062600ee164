import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function OrderDetailScreen() {
  return <Screen header={<Header title="OrderDetail" />} />;
}
