const TIME = '2027-01-08T18:20:00Z';

export const PAID_SALE = {
  id: 'order-1',
  referenceCode: '4F7K-2M',
  role: 'seller',
  state: 'paid',
  section: 'needs_you',
  title: 'Floral sundress',
  condition: 'preloved',
  size: null,
  quantity: 1,
  currency: 'USD',
  itemMinor: 5000,
  shippingMinor: 500,
  feeMinor: 500,
  netMinor: 4500,
  totalMinor: 5500,
  buyerName: 'Amira',
  shopName: 'Second Bloom',
  acceptBy: TIME,
  updatedAt: TIME,
  timeline: [{ state: 'paid', at: TIME }],
  allowedActions: ['accept', 'decline'],
};

export const DELIVERED_PURCHASE = {
  ...PAID_SALE,
  role: 'buyer',
  state: 'delivered',
  protectionEndsAt: TIME,
  allowedActions: ['confirm', 'open_claim'],
};

export const CLAIM_AWAITING_REPLY = {
  id: 'claim-1',
  orderId: PAID_SALE.id,
  order: PAID_SALE,
  role: 'seller',
  status: 'open',
  reason: 'damaged',
  text: 'The side seam is torn open.',
  photoUrls: [],
  reply: null,
  createdAt: TIME,
  allowedActions: ['reply'],
};
