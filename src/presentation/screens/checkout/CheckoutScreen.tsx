import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function CheckoutScreen() {
  return <Screen header={<Header title="Checkout" />} />;
}
