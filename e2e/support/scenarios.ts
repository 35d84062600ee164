/** Builders that bring a listing or an order into a state through the API. */

export function createAddress(api, account, values = {}) {
  const address = {
    label: 'Home',
    line1: '18 Alder Street',
    city: 'Austin',
    postcode: '73301',
    phone: '+12025550143',
  };
  return api.post('/addresses', { ...address, ...values }, account);
}

async function getOrCreateAddress(api, account) {
  const { items } = await api.get('/addresses', account);
  return items[0] ?? createAddress(api, account);
}

export async function createListing(api, seller, values = {}) {
  const listing = {
    title: 'Floral sundress',
    category: 'clothes',
    condition: 'preloved',
    priceMinor: 5000,
    quantity: 1,
    photoUrls: values.photoUrls ?? [await api.uploadPhoto(seller)],
    pickupAddressId: (await getOrCreateAddress(api, seller)).id,
  };
  return api.post('/listings', { ...listing, ...values }, seller);
}

/** Creates an order in `state`, with a new seller, buyer and listing unless they are given. */
export async function createOrder(api, state, given = {}) {
  const seller = given.seller ?? (await api.createAccount({ displayName: 'Noor Haddad' }));
  const buyer = given.buyer ?? (await api.createAccount({ displayName: 'Amira Khan' }));
  const listing = given.listing ?? (await createListing(api, seller));
  const deliveryAddressId = (await getOrCreateAddress(api, buyer)).id;
  const { id } = await api.post(
    '/orders',
    { listingId: listing.id, quantity: 1, deliveryAddressId },
    buyer,
  );
  const steps = {
    pending_payment: async () => {},
    paid: () => api.post(`/orders/${id}/pay`, undefined, buyer),
    accepted: () => api.post(`/orders/${id}/accept`, undefined, seller),
    picked_up: () => api.sendCourierEvent(id, 'picked_up'),
    delivered: () => api.sendCourierEvent(id, 'delivered'),
    completed: () => api.post(`/orders/${id}/confirm`, undefined, buyer),
  };
  for (const runStep of Object.values(steps).slice(0, Object.keys(steps).indexOf(state) + 1)) {
    await runStep();
  }
  return { seller, buyer, listing, order: await api.get(`/orders/${id}`, buyer) };
}
