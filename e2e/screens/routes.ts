/** Reads the app's routes, and what each one's screen imports, from its source. */

import path from 'node:path';
import ts from 'typescript';

const NAVIGATION_DIRECTORY = 'src/presentation/navigation';
const NAVIGATOR_PATHS = ['RootStack.tsx', 'MainTabs.tsx'].map(name =>
  path.join(NAVIGATION_DIRECTORY, name),
);
const SCREEN_ELEMENT = /name="(\w+)"\s+component=\{(\w+Screen)\}/g;

export function listRouteNames(): string[] {
  const routesPath = path.join(NAVIGATION_DIRECTORY, 'routes.ts');
  return ts
    .createSourceFile(routesPath, ts.sys.readFile(routesPath), ts.ScriptTarget.Latest)
    .statements.filter(ts.isTypeAliasDeclaration)
    .filter(alias => alias.name.text.endsWith('ParamList'))
    .flatMap(alias => alias.type.members.map(member => member.name.text));
}

function listImportedComponentPaths(filePath: string): string[] {
  return ts
    .preProcessFile(ts.sys.readFile(filePath))
    .importedFiles.map(({ fileName }) => path.join(path.dirname(filePath), `${fileName}.tsx`))
    .filter(importedPath => ts.sys.fileExists(importedPath));
}

const getComponentName = (filePath: string) => path.basename(filePath, '.tsx');

function listComponentNames(screenPath: string): string[] {
  const filePaths = new Set([screenPath]);
  // A Set's iterator also visits the entries that are added while it runs.
  for (const filePath of filePaths) {
    listImportedComponentPaths(filePath).forEach(importedPath => filePaths.add(importedPath));
  }
  return [...filePaths].map(getComponentName);
}

/** Maps each route that has a screen to the components that it imports, directly or not. */
export function mapRoutesToComponents(): Record<string, string[]> {
  return Object.fromEntries(
    NAVIGATOR_PATHS.flatMap(navigatorPath => {
      const screenPaths = listImportedComponentPaths(navigatorPath);
      return [...ts.sys.readFile(navigatorPath).matchAll(SCREEN_ELEMENT)].map(
        ([, routeName, componentName]) => [
          routeName,
          listComponentNames(screenPaths.find(file => getComponentName(file) === componentName)),
        ],
      );
    }),
  );
}
