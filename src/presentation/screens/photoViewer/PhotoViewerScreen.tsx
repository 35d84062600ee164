import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

// UNBUILT_SCREEN
export function PhotoViewerScreen() {
  return <Screen header={<Header title="PhotoViewer" />} />;
}
