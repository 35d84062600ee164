import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function ListingSearchScreen() {
  return <Screen header={<Header title="Search" />} />;
}
