import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function CodeEntryScreen() {
  return <Screen header={<Header title="CodeEntry" />} />;
}
