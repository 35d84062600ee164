import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function MyShopScreen() {
  return <Screen header={<Header title="MyShop" />} />;
}
