import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function AddressFormScreen() {
  return <Screen header={<Header title="AddressForm" />} />;
}
