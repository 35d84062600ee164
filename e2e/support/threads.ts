import { createListing } from './scenarios';

/** Creates a buyer, a seller, a listing and their thread, with the buyer's `bodies` in it. */
export async function createThread(api, ...bodies) {
  const seller = await api.createAccount({ displayName: 'Noor Haddad' });
  const buyer = await api.createAccount({ displayName: 'Amira Khan' });
  const listing = await createListing(api, seller);
  const thread = await api.post('/threads', { listingId: listing.id }, buyer);
  for (const body of bodies) {
    await api.post(`/threads/${thread.id}/messages`, { body }, buyer);
  }
  const threadScreen = { screen: 'Thread', params: { threadId: thread.id } };
  return { seller, buyer, listing, thread, threadScreen, shopName: thread.counterpartName };
}
