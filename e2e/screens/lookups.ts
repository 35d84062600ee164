/** Each lookup returns a function that finds a scene's route parameters in the demo content. */

async function findItem({ api, account }, paths, isMatch) {
  const pages = await Promise.all(paths.map(path => api.get(path, account)));
  const item = pages.flatMap(page => page.items).find(isMatch);
  if (!item) {
    throw new Error(`No item of paths=${paths} matches ${isMatch}`);
  }
  return item;
}

function findOrderSummary(session, title) {
  const paths = ['/orders?side=buying&limit=50', '/orders?side=selling&limit=50'];
  return findItem(session, paths, order => order.title === title);
}

function findListingCard(session, title) {
  return findItem(session, ['/listings?limit=50'], card => card.title === title);
}

export const findListing = title => async session => ({
  listingId: (await findListingCard(session, title)).id,
});

export const findShop = title => async session => {
  const { id } = await findListingCard(session, title);
  return { shopId: (await session.api.get(`/listings/${id}`, session.account)).shop.id };
};

export const findPhotos = title => async session => {
  const { id } = await findListingCard(session, title);
  return { urls: (await session.api.get(`/listings/${id}`, session.account)).photoUrls, index: 0 };
};

export const findOrderedListing = title => async session => ({
  listingId: (await findOrderSummary(session, title)).listingId,
});

export const findOrder = title => async session => ({
  orderId: (await findOrderSummary(session, title)).id,
});

export const findClaim = title => async session => ({
  claimId: (await findOrderSummary(session, title)).claimId,
});

export const findQueuedClaim = title => async session => {
  const paths = ['/staff/claims?status=open', '/staff/claims?status=decided'];
  return { claimId: (await findItem(session, paths, claim => claim.title === title)).id };
};

export const findThread = title => async session => ({
  threadId: (await findItem(session, ['/threads'], thread => thread.listing.title === title)).id,
});

export const findAddress = label => async session => ({
  addressId: (await findItem(session, ['/addresses'], address => address.label === label)).id,
});

export const findApplicant = name => async session => {
  const paths = ['/staff/verification-requests'];
  return { requestId: (await findItem(session, paths, item => item.displayName === name)).id };
};

export const findReport = reason => async session => ({
  reportId: (await findItem(session, ['/staff/reports'], report => report.reason === reason)).id,
});

export const findManagedShop = name => async session => {
  const paths = ['/staff/shops?managedStatus=active'];
  const { id } = await findItem(session, paths, shop => shop.name === name);
  return { shopId: id, shopName: name };
};

export const findFailedPayout = async session => {
  const paths = ['/orders?side=selling'];
  return {
    orderId: (await findItem(session, paths, order => order.payout?.status === 'failed')).id,
  };
};
