import { findListing, findOrderedListing, findPhotos, findShop, findThread } from '../lookups';
import { returnEmptyPage } from '../responses';
import { addResponses, addSteps, type Scene, type Scenes } from '../scene';
import { fillField, pressButton, scrollToEnd } from '../steps';

const SUNDRESS = 'Navy floral sundress';

const home: Scene = { member: 'Amira', screen: 'Home' };
const search: Scene = { member: 'Amira', screen: 'Search' };
const listing: Scene = { member: 'Amira', screen: 'ListingDetail', params: findListing(SUNDRESS) };
const listingMenu = addSteps(listing, pressButton('More options'));
const thread: Scene = { member: 'Amira', screen: 'Thread', params: findThread(SUNDRESS) };

export const BROWSING_SCENES: Scenes = {
  home: { ...home, isMain: true },
  'home-new': { ...home, params: { section: 'new' } },
  'home-categories': { ...home, params: { section: 'categories' }, isMain: true },
  'home-pending-member': { ...home, member: 'Leila' },
  'home-only-own-items': addResponses(
    home,
    { '/feed/for-you': returnEmptyPage },
    'Only your items so far',
  ),
  search,
  'search-results': { ...search, params: { categories: ['handmade', 'lifestyle'] } },
  'search-nothing-found': {
    ...addSteps(search, fillField('Search', 'snowboard')),
    expectedText: 'Nothing found',
  },
  'search-filter-sheet': { ...search, params: { shouldOpenFilters: true } },
  listing: { ...listing, isMain: true },
  'listing-end': addSteps(listing, scrollToEnd),
  'listing-food': { ...listing, params: findListing('Strawberry cream cake') },
  'listing-sold': { ...listing, params: findOrderedListing('Forest green handbag') },
  'listing-own': { ...listing, member: 'Noor' },
  'listing-not-found': { ...listing, params: { listingId: '0'.repeat(26) } },
  'listing-menu-sheet': listingMenu,
  'listing-report-sheet': addSteps(listingMenu, pressButton('Report listing')),
  'listing-report-errors': addSteps(
    listingMenu,
    pressButton('Report listing'),
    pressButton('Send report'),
  ),
  'listing-block-sheet': addSteps(listingMenu, pressButton('Block')),
  'photo-viewer': { member: 'Amira', screen: 'PhotoViewer', params: findPhotos(SUNDRESS) },
  shop: { member: 'Amira', screen: 'Shop', params: findShop(SUNDRESS) },
  saved: { member: 'Amira', screen: 'Saved' },
  inbox: { member: 'Noor', screen: 'Messages', isMain: true },
  thread: { ...thread, isMain: true },
  'thread-empty': {
    ...thread,
    params: findListing('Pleated ceramic lamp'),
    expectedText: 'Say hello',
  },
};
