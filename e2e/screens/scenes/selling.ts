import { findListing } from '../lookups';
import { discardWrite, returnListingWithTitle } from '../responses';
import { addResponses, addSteps, type Scene, type Scenes } from '../scene';
import {
  choosePhotos,
  fillField,
  pressButton,
  pressControl,
  scrollToEnd,
  scrollToStart,
} from '../steps';

const emptyForm: Scene = { member: 'Noor', screen: 'ListingForm' };
const filledForm = addSteps(
  emptyForm,
  pressButton('Add photos'),
  choosePhotos(findListing('Mustard cable cardigan')),
  fillField('Title', 'Mustard cable cardigan'),
  pressControl('radio', 'Clothes'),
  pressControl('radio', 'Pre-loved'),
  fillField('Price', '50.00'),
  scrollToStart,
);
const myShop: Scene = { member: 'Noor', screen: 'MyShop' };
const rowMenu = addSteps(myShop, pressButton('Options for'));
const newPayoutAccount: Scene = { member: 'Grace', screen: 'PayoutAccount' };

export const SELLING_SCENES: Scenes = {
  'sell-blank': emptyForm,
  sell: filledForm,
  'sell-end': addSteps(filledForm, scrollToEnd),
  'sell-errors': addSteps(emptyForm, pressButton('Publish')),
  'sell-food': addSteps(emptyForm, pressControl('radio', 'Food'), scrollToEnd),
  'sell-photo-sheet': addSteps(emptyForm, pressButton('Add photos')),
  'sell-camera-denied': {
    ...addSteps(emptyForm, pressButton('Add photos'), pressButton('Take a photo')),
    device: { isCameraDenied: true },
  },
  'sell-pickup-sheet': addSteps(emptyForm, pressButton('Pickup')),
  'sell-edit': { ...emptyForm, params: findListing('Navy floral sundress'), isMain: true },
  'sell-published': addResponses(addSteps(filledForm, pressButton('Publish')), {
    '/listings': returnListingWithTitle,
    '/listings/:id': discardWrite,
  }),
  'my-shop': { ...myShop, isMain: true },
  'my-shop-end': addSteps(myShop, scrollToEnd),
  'my-shop-empty': { ...myShop, member: 'newcomer', expectedText: 'Nothing on sale yet' },
  'my-shop-managed': { ...myShop, member: 'Elena', isMain: true },
  'my-shop-management-requested': { ...myShop, member: 'Grace' },
  'my-shop-payout-failed': { ...myShop, member: 'Zainab' },
  'my-shop-sold-out': {
    ...addSteps(myShop, pressControl('radio', 'Sold out')),
    expectedText: 'Forest green handbag',
  },
  'my-shop-row-sheet': rowMenu,
  'my-shop-delete-sheet': addSteps(rowMenu, pressButton('Delete')),
  'my-shop-restock-sheet': addSteps(
    myShop,
    pressControl('radio', 'Sold out'),
    pressButton('Options for'),
    pressButton('Restock'),
  ),
  'my-shop-rename-sheet': addSteps(myShop, pressButton('Rename shop')),
  'my-shop-management-sheet': addSteps(myShop, pressControl('switch', 'Manage my shop')),
  'payout-account': { member: 'Noor', screen: 'PayoutAccount' },
  'payout-account-errors': addSteps(newPayoutAccount, pressButton('Save account')),
};
