import { dropRequest, holdRequest, refuseRequest } from '../responses';
import { addResponses, type Scenes } from '../scene';
import { ACCOUNT_SCENES } from './account';
import { BROWSING_SCENES } from './browsing';
import { ORDER_SCENES } from './orders';
import { SELLING_SCENES } from './selling';
import { STAFF_SCENES } from './staff';

const LOADED_SCENES: Scenes = {
  ...ACCOUNT_SCENES,
  ...BROWSING_SCENES,
  ...SELLING_SCENES,
  ...ORDER_SCENES,
  ...STAFF_SCENES,
};

// One scene for each shape of skeleton.
const LOADING_NAMES = [
  'home',
  'listing',
  'shop',
  'inbox',
  'thread',
  'sell-edit',
  'my-shop',
  'checkout',
  'orders-buying',
  'order-paid-buyer',
  'staff',
  'review-replied',
];
// One scene for each layout around the shared error and offline states.
const FAILING_NAMES = ['home', 'listing', 'thread', 'my-shop', 'orders-buying', 'staff'];

const failWithServerError = refuseRequest(
  500,
  'internal_error',
  'Something went wrong on our side. Please try again.',
);

function createVariants(names, suffix, responses, expectedText?): Scenes {
  return Object.fromEntries(
    names.map(name => [
      `${name}-${suffix}`,
      addResponses(LOADED_SCENES[name], responses, expectedText),
    ]),
  );
}

export const SCENES: Scenes = {
  ...LOADED_SCENES,
  ...createVariants(LOADING_NAMES, 'loading', { '*': holdRequest }),
  ...createVariants(FAILING_NAMES, 'error', { '*': failWithServerError }, 'Retry'),
  ...createVariants(
    ['home', 'listing'],
    'unreachable',
    { '*': dropRequest, '/health': dropRequest },
    'You’re offline',
  ),
  'launch-error': addResponses(LOADED_SCENES.home, { '/config': failWithServerError }, 'Retry'),
};
