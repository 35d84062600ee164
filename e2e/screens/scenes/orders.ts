import { addMinutes } from 'date-fns';

import {
  findClaim,
  findFailedPayout,
  findListing,
  findOrder,
  findOrderedListing,
} from '../lookups';
import { overrideFields, transformResponse } from '../responses';
import { addResponses, addSteps, type Scene, type Scenes } from '../scene';
import {
  choosePhotos,
  fillField,
  pressButton,
  pressControl,
  scrollToEnd,
  scrollToStart,
} from '../steps';

// The item, buyer and seller of the demo order in each state.
const ORDERS = {
  paid: ['Forest green handbag', 'Amira', 'Noor'],
  'pickup-being-arranged': ['Satin lipstick trio', 'Elena', 'Priya'],
  accepted: ['Dusty rose cardigan', 'Amira', 'Noor'],
  'picked-up': ['Red striped boat-neck top', 'Amira', 'Noor'],
  delivered: ['Navy Mary Jane flats', 'Amira', 'Noor'],
  completed: ['Straw hat with red ribbon', 'Sofia', 'Noor'],
  disputed: ['Rust floral sundress', 'Amira', 'Noor'],
  refunded: ['Plum pleated skirt', 'Amira', 'Noor'],
  declined: ['Champagne pleated skirt', 'Amira', 'Noor'],
};

// The same for the demo claim in each status.
const CLAIMS = {
  open: ['Rust floral sundress', 'Amira', 'Noor'],
  replied: ['Heather-glaze mug', 'Amira', 'Hana'],
  refunded: ['Plum pleated skirt', 'Amira', 'Noor'],
  rejected: ['Oatmeal cable cardigan', 'Priya', 'Noor'],
};

function createScenesForBothSides(prefix, screen, findParams, table): Scenes {
  return Object.fromEntries(
    Object.entries(table).flatMap(([state, [title, buyer, seller]]) => [
      [`${prefix}-${state}-buyer`, { member: buyer, screen, params: findParams(title) }],
      [`${prefix}-${state}-seller`, { member: seller, screen, params: findParams(title) }],
    ]),
  );
}

function createOrderScene(member, title): Scene {
  return { member, screen: 'OrderDetail', params: findOrder(title) };
}

/** Renews the payment deadline of the demo's unpaid order, which can pass during a run. */
function createUnpaidOrderScene(values = {}): Scene {
  const renewDeadline = transformResponse(order => ({
    ...order,
    payBy: addMinutes(Date.now(), 27),
    allowedActions: ['pay'],
    ...values,
  }));
  return addResponses(createOrderScene('Amira', 'Tortoiseshell sunglasses'), {
    '/orders/:id': renewDeadline,
  });
}

const checkout: Scene = {
  member: 'Amira',
  screen: 'Checkout',
  params: findListing('Navy floral sundress'),
};
const noAddressCheckout: Scene = { ...checkout, member: 'newcomer' };
const buying: Scene = { member: 'Amira', screen: 'Orders', params: { side: 'buying' } };
const selling: Scene = { member: 'Noor', screen: 'Orders', params: { side: 'selling' } };
const unpaidOrder = createUnpaidOrderScene();
const deliveredOrder = createOrderScene('Amira', 'Navy Mary Jane flats');
const claimForm: Scene = { ...deliveredOrder, screen: 'ClaimForm' };
const filledClaimForm = addSteps(
  claimForm,
  pressControl('radio', 'Damaged'),
  fillField('Tell us what happened', 'The left strap is torn where it meets the buckle.'),
  pressButton('Add photos'),
  choosePhotos(findOrderedListing('Navy Mary Jane flats')),
  scrollToStart,
);
const reply: Scene = {
  member: 'Noor',
  screen: 'ClaimReply',
  params: findClaim('Rust floral sundress'),
};
const claim: Scene = {
  member: 'Amira',
  screen: 'ClaimDetail',
  params: findClaim('Heather-glaze mug'),
};

export const ORDER_SCENES: Scenes = {
  checkout: { ...checkout, isMain: true },
  'checkout-no-address': noAddressCheckout,
  'checkout-new-address-sheet': addSteps(noAddressCheckout, pressButton('Add an address')),
  'checkout-new-address-errors': addSteps(
    noAddressCheckout,
    pressButton('Add an address'),
    pressButton('Save address'),
  ),
  'checkout-address-sheet': addSteps(checkout, pressButton('Linden Court')),
  'checkout-payment-sheet': addSteps(checkout, pressButton(/^Pay$/)),
  'orders-buying': buying,
  'orders-buying-end': addSteps(buying, scrollToEnd),
  'orders-selling': { ...selling, isMain: true },
  'orders-accept-sheet': { ...addSteps(selling, pressButton(/^Accept /)), isMain: true },
  'orders-decline-sheet': addSteps(selling, pressButton(/^Decline /)),
  'order-unpaid': unpaidOrder,
  'order-payment-declined-sheet': addSteps(unpaidOrder, pressButton('Retry payment')),
  'order-payment-unconfirmed': createUnpaidOrderScene({
    isPaymentUnconfirmed: true,
    paymentDeclineReason: null,
  }),
  ...createScenesForBothSides('order', 'OrderDetail', findOrder, ORDERS),
  'order-delivered-buyer': { ...deliveredOrder, isMain: true },
  'order-end': addSteps(deliveredOrder, scrollToEnd),
  'order-confirm-sheet': addSteps(deliveredOrder, pressButton('Confirm received')),
  'order-not-accepted-in-time': createOrderScene('Hana', 'Vintage wildflower guide'),
  'order-paid-out': createOrderScene('Noor', 'Burgundy top-handle bag'),
  'order-payout-failed': {
    member: 'Zainab',
    screen: 'OrderDetail',
    params: findFailedPayout,
    expectedText: 'Payout failed',
  },
  crash: {
    ...addResponses(
      deliveredOrder,
      { '/orders/:id': overrideFields({ allowedActions: null }) },
      'Your drafts and orders are safe.',
    ),
    expectedError: /Cannot read properties of null/,
  },
  'buyer-protection': { member: 'Amira', screen: 'BuyerProtection' },
  'claim-form': { ...claimForm, isMain: true },
  'claim-form-filled': filledClaimForm,
  'claim-confirm-sheet': addSteps(filledClaimForm, pressButton('Send report')),
  'claim-form-errors': addSteps(claimForm, pressButton('Send report')),
  'claim-form-closed': { ...claimForm, params: findOrder('Burgundy top-handle bag') },
  ...createScenesForBothSides('claim', 'ClaimDetail', findClaim, CLAIMS),
  'claim-replied-buyer': { ...claim, isMain: true },
  'claim-end': addSteps(claim, scrollToEnd),
  'claim-reply': reply,
  'claim-reply-confirm-sheet': addSteps(
    reply,
    fillField('Your reply', 'It had no tear when I packed it.'),
    pressButton('Send reply'),
  ),
};
