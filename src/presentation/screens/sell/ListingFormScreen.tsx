import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function ListingFormScreen() {
  return <Screen header={<Header title="ListingForm" />} />;
}
