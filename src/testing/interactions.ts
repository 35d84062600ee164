import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime } from './renderApp';

const SHEET_TRANSITION_MS = 300;

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(SHEET_TRANSITION_MS);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(10);
}

export async function addGalleryPhoto(buttonName = 'Add photos') {
  await pressControl(buttonName);
  await pressControl(/Choose from gallery/);
}

export async function setAppState(state) {
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
  );
  await advanceTime(100);
}
