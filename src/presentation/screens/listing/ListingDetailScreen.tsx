import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function ListingDetailScreen() {
  return <Screen header={<Header title="ListingDetail" />} />;
}
