/** Playwright route handlers that change the API's answers, so no scene alters the demo data. */

const LONG_TITLE =
  'Hand-embroidered vintage silk evening dress with pearl buttons and a full lining';
const MAX_AMOUNT_MINOR = 10_000_000;
const AMOUNT_KEYS = ['priceMinor', 'proposedPriceMinor', 'itemMinor', 'netMinor', 'amountMinor'];

/** Leaves the request unanswered. */
export function holdRequest() {}

export function dropRequest(route) {
  return route.abort();
}

export const refuseRequest = (status, code, message) => route =>
  route.fulfill({ status, json: { code, message } });

/** Answers with the real response, after `transformBody` has changed it. */
export const transformResponse = transformBody => async route => {
  const response = await route.fetch();
  const isJson = response.ok() && response.headers()['content-type'] === 'application/json';
  await route.fulfill({
    response,
    json: isJson ? transformBody(await response.json()) : undefined,
  });
};

export const overrideFields = values => transformResponse(body => ({ ...body, ...values }));

/** Empties a list, and zeroes the counts of any other response, such as the tabs' badges. */
export const returnEmptyPage = transformResponse(body =>
  'items' in body
    ? { ...body, items: [], nextCursor: null }
    : Object.fromEntries(
        Object.entries(body).map(([key, value]) => [key, typeof value === 'number' ? 0 : value]),
      ),
);

/** Gives every item the longest title and the highest price that the API accepts. */
export const maximizeContent = transformResponse(body =>
  JSON.parse(JSON.stringify(body), (key, value) => {
    if (value?.totalMinor) {
      return { ...value, totalMinor: MAX_AMOUNT_MINOR + (value.shippingMinor ?? 0) };
    }
    if (key === 'title') {
      return LONG_TITLE;
    }
    return value !== null && AMOUNT_KEYS.includes(key) ? MAX_AMOUNT_MINOR : value;
  }),
);

/** Answers a request to publish with an existing listing of the same title. */
export async function returnListingWithTitle(route) {
  const request = route.request();
  const fetchJson = async url => (await route.fetch({ url, method: 'GET', postData: '' })).json();
  if (request.method() !== 'POST') {
    return route.fallback();
  }
  const { items } = await fetchJson(`${request.url()}?q=${request.postDataJSON().title}`);
  return route.fulfill({ status: 201, json: await fetchJson(`${request.url()}/${items[0].id}`) });
}

/** Answers a write with the unchanged resource. */
export async function discardWrite(route) {
  await route.fulfill({ response: await route.fetch({ method: 'GET', postData: '' }) });
}
