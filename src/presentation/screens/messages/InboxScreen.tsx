import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function InboxScreen() {
  return <Screen header={<Header title="Messages" />} />;
}
