import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function ClaimReplyScreen() {
  return <Screen header={<Header title="ClaimReply" />} />;
}
