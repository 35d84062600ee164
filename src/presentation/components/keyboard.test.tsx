import { fireEvent, screen, within } from '@testing-library/react-native';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { ScrollView, TextInput } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { EMPTY_PAGE, MEMBER, THREAD } from '../../testing/fixtures';
import { DELIVERED_PURCHASE } from '../../testing/orderFixtures';
import { renderApp } from '../../testing/renderApp';
import { sizes } from '../theme';

// The library's mock makes each of these a plain view, so they get names that a query can find.
jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  KeyboardAvoidingView: 'KeyboardAvoidingView',
  KeyboardAwareScrollView: 'KeyboardAwareScrollView',
  KeyboardStickyView: 'KeyboardStickyView',
}));

const getTopmost = type => screen.UNSAFE_getAllByType(type).at(-1);

describe.each([
  { screenName: 'ListingForm', field: 'Price', button: 'Publish' },
  { screenName: 'ClaimForm', field: 'Tell us what happened', button: 'Send report' },
  { screenName: 'AddressForm', field: 'Postcode', button: 'Save address' },
  { screenName: 'PayoutAccount', field: 'Bank code', button: 'Save account' },
  { screenName: 'Verification', field: 'Phone', button: 'Submit for review' },
])('$screenName', ({ screenName, field, button }) => {
  beforeEach(() =>
    renderApp({
      screen: screenName,
      params: { orderId: 'order-1' },
      user: { ...MEMBER, verification: screenName === 'Verification' ? 'none' : 'approved' },
      routes: {
        'GET /orders/order-1': DELIVERED_PURCHASE,
        'GET /addresses': EMPTY_PAGE,
        'GET /shops/mine/earnings': { payoutAccountLastFour: null },
      },
    }),
  );

  it('pins its button above the keyboard', () => {
    expect(
      within(getTopmost(KeyboardStickyView)).getByRole('button', { name: button }),
    ).toBeOnTheScreen();
  });

  it('keeps a focused field clear of the keyboard and the pinned button', () => {
    const footerHeight = 140;
    fireEvent(screen.getByRole('button', { name: button }), 'layout', {
      nativeEvent: { layout: { height: footerHeight } },
    });

    const scrollView = getTopmost(KeyboardAwareScrollView);
    expect(within(scrollView).getByLabelText(field)).toBeOnTheScreen();
    expect(scrollView.props.bottomOffset).toBeGreaterThan(footerHeight);
  });
});

it('leaves room for Send code between the phone field and the keyboard', async () => {
  await renderApp({ screen: 'SignIn', user: null });

  const scrollView = getTopmost(KeyboardAwareScrollView);
  expect(within(scrollView).getByLabelText('Phone number')).toBeOnTheScreen();
  expect(scrollView.props.bottomOffset).toBeGreaterThan(sizes.button);
});

it('lifts the composer and its Send button above the keyboard', async () => {
  await renderApp({
    screen: 'Thread',
    params: { threadId: 't1' },
    routes: { 'GET /threads/t1': THREAD, 'GET /threads/t1/messages': EMPTY_PAGE },
  });

  const container = within(getTopmost(KeyboardAvoidingView));
  expect(container.getByLabelText('Message')).toBeOnTheScreen();
  expect(container.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
});

it('scrolls to the focused field when the keyboard shrinks a sheet', async () => {
  const fieldTop = 480;
  await renderApp({ screen: 'Search', params: { shouldOpenFilters: true } });
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_container, onSuccess) => onSuccess(16, fieldTop) });

  fireEvent(getTopmost(BottomSheetScrollView.type), 'layout');

  const [{ y: scrollOffset }] = ScrollView.prototype.scrollTo.mock.lastCall;
  expect(fieldTop - scrollOffset).toBeGreaterThan(0);
  expect(fieldTop - scrollOffset).toBeLessThan(100);
});
