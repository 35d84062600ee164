import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function StaffListingSearchScreen() {
  return <Screen header={<Header title="StaffListingSearch" />} />;
}
