import './preview.css';

import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '../../src/App';
import { blockRequestsWhileOffline } from './fakes/connectivity';
import { createFakeDeviceServices } from './fakes/services';
import { getFontScale, options } from './options';
import { ControlPanel } from './panel/ControlPanel';
import { PhoneFrame } from './PhoneFrame';

// The bottom sheet calls this method, which react-native-web knows by its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// Desktop browsers lack a share sheet, so the preview copies the text.
Object.assign(navigator, {
  share: ({ text = '' }: ShareData) => navigator.clipboard.writeText(text),
});

blockRequestsWhileOffline();
const services = await createFakeDeviceServices();

const root = createRoot(document.getElementById('root')!);

function renderPreview() {
  root.render(
    <>
      <PhoneFrame>
        <App services={services} fontScale={getFontScale()} {...options} />
      </PhoneFrame>
      <ControlPanel services={services} />
    </>,
  );
}

renderPreview();
addEventListener('popstate', renderPreview);
