import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressControl } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

// Jest runs as iOS, which has no live regions.
const announceInTurn = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announceInTurn.mockClear());

it('announces the errors of a form to VoiceOver', async () => {
  await renderApp({ screen: 'ListingForm' });

  await pressControl('Publish');

  expect(announceInTurn).toHaveBeenCalledWith('Enter a title.', { queue: true });
});

it('announces going offline once, however many screens are open', async () => {
  const { device } = await renderApp({ screen: 'ListingForm' });

  await act(async () => device.setConnected(false));

  expect(announceInTurn.mock.calls).toEqual([['Offline', { queue: true }]]);
});

it('announces a stepped quantity', async () => {
  await renderApp({ screen: 'ListingForm' });

  await pressControl('Increase quantity');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Quantity 2');
});
