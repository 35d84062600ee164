export const CONFIG = {
  currency: 'USD',
  shippingMinor: 500,
  phoneRegion: 'US',
  timeZone: 'UTC',
  supportEmail: 'help@sorella.example',
  limits: {
    maxAddressCount: 20,
    maxAddressLabelLength: 40,
    maxAddressLineLength: 200,
    maxCityLength: 80,
    maxClaimPhotoCount: 6,
    maxClaimTextLength: 1000,
    maxDescriptionLength: 2000,
    maxDisplayNameLength: 80,
    maxListingPhotoCount: 8,
    maxMessageLength: 1000,
    maxPhotoBytes: 1048576,
    maxPostcodeLength: 20,
    maxPriceMinor: 10000000,
    maxQuantity: 99,
    maxReasonLength: 500,
    maxSearchLength: 100,
    maxShopNameLength: 40,
    maxSizeLength: 20,
    maxTitleLength: 80,
    minAgeYears: 18,
    minClaimTextLength: 20,
    minPriceMinor: 100,
    minShopNameLength: 3,
    minTitleLength: 3,
  },
};

export const MEMBER = {
  id: 'member-1',
  authSubject: '+12025550143',
  email: 'member@example.com',
  displayName: 'Test Member',
  phone: '+12025550143',
  birthDate: '1995-03-14',
  role: 'member',
  verification: 'approved',
  rejectReason: null,
  createdAt: '2027-01-01T00:00:00Z',
};

export const EMPTY_PAGE = { items: [], nextCursor: null };

export const THREAD = {
  id: 't1',
  counterpartName: 'Second Bloom',
  listing: { id: 'l1', title: 'Sundress', priceMinor: 5000, thumbnailUrl: null, state: 'active' },
  canViewListing: true,
  canBuy: true,
  orderId: null,
  sendRestriction: null,
  blockId: null,
};
