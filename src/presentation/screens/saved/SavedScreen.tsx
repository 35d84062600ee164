import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function SavedScreen() {
  return <Screen header={<Header title="Saved" />} />;
}
