import { expect, test } from '@playwright/test';

import { listRouteNames, mapRoutesToComponents } from './routes';
import { SCENES } from './scenes';

// `Tabs` only holds the tabs, and `Sell` opens `ListingForm`.
const ROUTES_WITHOUT_SCREEN = ['Tabs', 'Sell'];

/** For each state, a component that every screen with that state imports. */
const STATE_COMPONENTS = {
  loading: 'Skeleton',
  error: 'Skeleton',
  'offline-uncached': 'Skeleton',
  empty: 'PagedList',
};

const componentsByRoute = mapRoutesToComponents();
const screenRoutes = Object.keys(componentsByRoute);

function listRoutesWithoutScene(routeNames: string[], state: string): string[] {
  const sceneRoutes = Object.entries(SCENES)
    .filter(([name]) => name.endsWith(`-${state}`))
    .map(([, scene]) => scene.screen);
  return routeNames.filter(routeName => !sceneRoutes.includes(routeName));
}

test('the screen of every route is found', () => {
  expect(new Set([...screenRoutes, ...ROUTES_WITHOUT_SCREEN])).toEqual(new Set(listRouteNames()));
});

test('every screen has an offline scene', () => {
  expect(listRoutesWithoutScene(screenRoutes, 'offline')).toEqual([]);
});

for (const [state, componentName] of Object.entries(STATE_COMPONENTS)) {
  test(`every screen that imports ${componentName} has a scene in the ${state} state`, () => {
    const routeNames = screenRoutes.filter(name => componentsByRoute[name].includes(componentName));

    expect(routeNames).not.toEqual([]);
    expect(listRoutesWithoutScene(routeNames, state)).toEqual([]);
  });
}
