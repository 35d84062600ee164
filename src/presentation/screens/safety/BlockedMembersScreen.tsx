import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function BlockedMembersScreen() {
  return <Screen header={<Header title="BlockedMembers" />} />;
}
