import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function ReportQueueScreen() {
  return <Screen header={<Header title="ReportQueue" />} />;
}
