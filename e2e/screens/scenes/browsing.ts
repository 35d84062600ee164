import { findListing, findOrderedListing, findPhotos, findShop, findThread } from '../lookups';
import { returnEmptyPage } from '../responses';
import { addResponses, addSteps, type Scene, type Scenes } from '../scene';
import { fillField, goOffline, pressButton, scrollToEnd } from '../steps';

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
  'home-empty': addResponses(
    home,
    { '/feed/for-you': returnEmptyPage, '/listings': returnEmptyPage },
    'No listings yet',
  ),
  'home-offline': addSteps(home, goOffline),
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
  'listing-offline': addSteps(listing, goOffline),
  'listing-not-found': { ...listing, params: { listingId: '0'.repeat(26) } },
  'listing-menu-sheet': listingMenu,
  'listing-report-sheet': addSteps(listingMenu, pressButton('Report listing')),
  'listing-block-sheet': addSteps(listingMenu, pressButton('Block')),
  'photo-viewer': { member: 'Amira', screen: 'PhotoViewer', params: findPhotos(SUNDRESS) },
  shop: { member: 'Amira', screen: 'Shop', params: findShop(SUNDRESS) },
  saved: { member: 'Amira', screen: 'Saved' },
  'saved-empty': { member: 'newcomer', screen: 'Saved' },
  inbox: { member: 'Noor', screen: 'Messages', isMain: true },
  'inbox-empty': { member: 'newcomer', screen: 'Messages' },
  thread: { ...thread, isMain: true },
  'thread-new': { ...thread, params: findListing('Pleated ceramic lamp') },
  'thread-offline': addSteps(thread, goOffline),
};
