export function createCard(index, overrides = {}) {
  return {
    id: `listing-${index}`,
    title: `Dress ${index}`,
    category: 'clothes',
    condition: 'preloved',
    priceMinor: 5000,
    currency: 'USD',
    size: null,
    thumbnailUrl: `http://api.test/media/photo-${index}/thumbnail`,
    state: 'active',
    shopName: 'Second Bloom',
    isSaved: false,
    ...overrides,
  };
}

/** Returns a route handler that serves `pageCount` pages of `pageSize` cards. */
export function createCardPageRoute(pageCount, pageSize) {
  return ({ query }) => {
    const pageIndex = Number(query.get('cursor') ?? 0);
    return {
      items: Array.from({ length: pageSize }, (_, index) =>
        createCard(pageIndex * pageSize + index),
      ),
      nextCursor: pageIndex + 1 < pageCount ? String(pageIndex + 1) : null,
    };
  };
}

export const PUBLIC_LISTING = {
  ...createCard(1),
  shopId: 'shop-1',
  shop: { id: 'shop-1', name: 'Second Bloom', saleCount: 31 },
  title: 'Floral sundress',
  proposedPriceMinor: null,
  quantity: 3,
  description: '',
  photoUrls: ['http://api.test/media/photo-1'],
  pickupAddressId: null,
  prepDate: null,
  createdAt: '2027-01-01T00:00:00Z',
  updatedAt: '2027-01-01T00:00:00Z',
  isOwner: false,
  canEdit: false,
};
