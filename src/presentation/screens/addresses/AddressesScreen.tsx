import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function AddressesScreen() {
  return <Screen header={<Header title="Addresses" />} />;
}
