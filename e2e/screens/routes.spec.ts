import { expect, test } from '@playwright/test';
import ts from 'typescript';

import { SCENES } from './scenes';

const ROUTES_PATH = 'src/presentation/navigation/routes.ts';
// `Tabs` only holds the tabs, and `Sell` opens `ListingForm`.
const ROUTES_WITHOUT_SCREEN = ['Tabs', 'Sell'];

function listRouteNames() {
  return ts
    .createSourceFile(ROUTES_PATH, ts.sys.readFile(ROUTES_PATH), ts.ScriptTarget.Latest)
    .statements.filter(ts.isTypeAliasDeclaration)
    .filter(alias => alias.name.text.endsWith('ParamList'))
    .flatMap(alias => alias.type.members.map(member => member.name.text));
}

test('every route has a scene', () => {
  const sceneRoutes = Object.values(SCENES).map(scene => scene.screen);

  expect(new Set([...sceneRoutes, ...ROUTES_WITHOUT_SCREEN])).toEqual(new Set(listRouteNames()));
});
