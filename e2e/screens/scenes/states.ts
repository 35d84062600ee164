/** Derives each screen's loading, empty, error and offline scenes from its loaded scene. */

import { dropRequest, holdRequest, refuseRequest, returnEmptyPage } from '../responses';
import { addResponses, addSteps, type Scene, type Scenes } from '../scene';
import { goOffline } from '../steps';

const OFFLINE_TEXT = /^Offline$/;
const UNCACHED_TEXT = 'You’re offline';
const ERROR_TEXT = /couldn’t load/i;

interface Screen {
  /** The screen shows nothing that it has to fetch, so its only state is `offline`. */
  isStatic?: boolean;
  /** The title of a list's empty state. */
  emptyText?: string;
  /** Replaces `OFFLINE_TEXT` for a screen without the banner. */
  offlineText?: string;
}

/** Every screen, by the name of its loaded scene. */
const SCREENS: Record<string, Screen> = {
  welcome: { isStatic: true },
  'sign-in': { isStatic: true },
  code: { isStatic: true },
  'verification-none': { isStatic: true },
  'verification-pending': { isStatic: true },
  profile: {},
  addresses: { emptyText: 'No addresses yet' },
  'address-edit': {},
  'blocked-members': { emptyText: 'You haven’t blocked anyone' },
  help: { isStatic: true },
  'delete-account': {},

  home: { emptyText: 'No listings yet' },
  'home-new': { emptyText: 'No listings yet' },
  'home-categories': { emptyText: 'Do you make or bake?' },
  search: { emptyText: 'No listings yet' },
  'search-results': { emptyText: 'Nothing found' },
  listing: {},
  'photo-viewer': { isStatic: true, offlineText: '1 /' },
  shop: { emptyText: 'Nothing for sale right now' },
  saved: { emptyText: 'Nothing saved yet' },
  inbox: { emptyText: 'No messages yet' },
  thread: {},

  sell: { isStatic: true },
  'sell-edit': {},
  'my-shop': {},
  'payout-account': {},

  checkout: {},
  'orders-buying': { emptyText: 'No purchases yet' },
  'orders-selling': { emptyText: 'No sales yet' },
  'order-delivered-buyer': {},
  'buyer-protection': { isStatic: true },
  'claim-form': {},
  'claim-replied-buyer': {},
  'claim-reply': {},

  staff: {},
  'staff-claims': { emptyText: 'No open claims' },
  'review-replied': {},
  'staff-verifications': { emptyText: 'Nobody is waiting' },
  'staff-verification': {},
  alerts: { emptyText: 'No order alerts' },
  'staff-shop-requests': { emptyText: 'No requests waiting' },
  'staff-shop': {},
  'staff-shop-orders': { emptyText: 'No sales yet' },
  'staff-reports': { emptyText: 'No open reports' },
  'staff-report-conversation': {},
  'staff-listing-search': { emptyText: 'No listings on sale' },
};

/** The parts of a screen that load on their own: the loaded scene, and the part's API path. */
const SECTIONS: Record<string, [sceneName: string, path: string]> = {
  launch: ['home', '/config'],
  'country-sheet': ['sign-in-country-sheet', '/phone-regions'],
  'listing-details': ['listing', '/listings/:id'],
  'shop-listings': ['shop', '/listings'],
  'thread-messages': ['thread', '/threads/:id/messages'],
  'pickup-sheet': ['sell-pickup-sheet', '/addresses'],
  'my-shop-earnings': ['my-shop', '/shops/mine/earnings'],
  'my-shop-inventory': ['my-shop', '/shops/:id/inventory'],
  'payment-sheet': ['checkout-payment-sheet', '/payment-method'],
  'staff-oldest-claims': ['staff', '/staff/claims'],
  'review-messages': ['review-messages-sheet', '/staff/claims/:id/messages'],
  'report-transcript': ['staff-report-conversation', '/staff/reports/:id/messages'],
};

const failWithServerError = refuseRequest(
  500,
  'internal_error',
  'Something went wrong on our side. Please try again.',
);

/** Returns the scenes in which the requests to `path` get no data. */
function createNoDataScenes(name: string, scene: Scene, path: string): Scenes {
  return {
    [`${name}-loading`]: addResponses(scene, { [path]: holdRequest }),
    [`${name}-error`]: addResponses(scene, { [path]: failWithServerError }, ERROR_TEXT),
    [`${name}-offline-uncached`]: addResponses(
      scene,
      { [path]: dropRequest, '/health': dropRequest },
      UNCACHED_TEXT,
    ),
  };
}

function createScreenScenes(name: string, scene: Scene, screen: Screen): Scenes {
  const { isStatic, emptyText, offlineText = OFFLINE_TEXT } = screen;
  return {
    [`${name}-offline`]: {
      ...addSteps(scene, goOffline),
      expectedText: offlineText,
      absentText: UNCACHED_TEXT,
    },
    ...(!isStatic && createNoDataScenes(name, scene, '*')),
    ...(emptyText && {
      [`${name}-empty`]: addResponses(scene, { '*': returnEmptyPage }, emptyText),
    }),
  };
}

export function deriveStateScenes(loadedScenes: Scenes): Scenes {
  return Object.assign(
    {},
    ...Object.entries(SCREENS).map(([name, screen]) =>
      createScreenScenes(name, loadedScenes[name], screen),
    ),
    ...Object.entries(SECTIONS).map(([name, [sceneName, path]]) =>
      createNoDataScenes(name, loadedScenes[sceneName], path),
    ),
  );
}
