import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../App';
import { createFakeDevice } from './FakeDevice';
import { CONFIG, MEMBER } from './fixtures';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export function createRefusal(status, code, message, fields) {
  return Response.json({ code, message, fields }, { status });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Answers `fetch` from `routes`, and 404 otherwise. Returns the requests as they are made. */
function mockServer(routes) {
  const requests = [];
  global.fetch = jest.fn(async (request, init) => {
    const { pathname, searchParams } = new URL(request.url);
    const isJson = request.headers.get('Content-Type') === 'application/json' && request.body;
    const recordedRequest = {
      route: `${request.method} ${pathname}`,
      query: searchParams,
      headers: request.headers,
      signal: init.signal,
      body: isJson ? await request.json() : undefined,
    };
    requests.push(recordedRequest);
    const handler = routes[recordedRequest.route] ?? createRefusal(404, 'not_found', 'Not found.');
    const result = typeof handler === 'function' ? await handler(recordedRequest) : handler;
    return result instanceof Response ? result.clone() : Response.json(result);
  });
  return requests;
}

/**
 * Renders the whole app, signed in as `user` (null for signed out), with `screen` open.
 * `routes` maps "METHOD /path" to a body, a `Response`, or a function of the request.
 */
export async function renderApp({
  screen,
  params,
  user = MEMBER,
  routes = {},
  device = createFakeDevice(),
} = {}) {
  const requests = mockServer({
    'GET /config': CONFIG,
    'GET /health': { status: 'ok' },
    'GET /me': user,
    ...routes,
  });
  if (user) {
    await device.services.tokenStorage.setToken('token');
    device.items.set('session:user-id', user.id);
  }
  const parentRoutes = screen === 'Tabs' ? [] : [{ name: user ? 'Tabs' : 'Welcome' }];
  const initialNavigationState = screen && { routes: [...parentRoutes, { name: screen, params }] };
  const { unmount } = render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App
        services={device.services}
        apiUrl="http://api.test"
        fontScale={1}
        initialNavigationState={initialNavigationState}
      />
    </SafeAreaProvider>,
  );
  // Each step of startup renders before the next begins: session, cache, account, screen data.
  for (let step = 0; step < 5; step += 1) {
    await advanceTime(10);
  }
  return { device, requests, unmount };
}
