import type { Route } from '@playwright/test';

import type { StackParamList, TabParamList } from '../../src/presentation/navigation/routes';

export const TAB_NAMES = ['Home', 'Orders', 'Messages', 'Profile'];

/** One screen in one state. */
export interface Scene {
  /** The start of a demo member's name, `newcomer` for a new account, or null for signed out. */
  member: string | null;
  screen: keyof StackParamList | keyof TabParamList;
  /** The route's parameters, or a function from lookups.ts. */
  params?: object;
  /** Functions from steps.ts, run in order once the screen has loaded. */
  steps?: Function[];
  /** A handler from responses.ts for each API path. `*` stands for the screen's own requests. */
  responses?: Record<string, (route: Route) => unknown>;
  /** The fake phone's switches. */
  device?: object;
  /** Text that proves the state was reached. */
  expectedText?: string | RegExp;
  /** Text of another state, which the scene must not show. */
  absentText?: string;
  /** The console error that the scene provokes. */
  expectedError?: RegExp;
  /** Adds captures at other widths, with the longest title and the highest price. */
  isMain?: boolean;
}

/** Scenes by the name of their screenshots. */
export type Scenes = Record<string, Scene>;

/** Returns `scene` after `steps`. */
export function addSteps(scene: Scene, ...steps: Function[]): Scene {
  return { ...scene, steps: [...(scene.steps ?? []), ...steps], isMain: false };
}

/** Returns `scene` with `responses` in place of the API's own. */
export function addResponses(
  scene: Scene,
  responses: Scene['responses'],
  expectedText?: Scene['expectedText'],
): Scene {
  return { ...scene, responses, expectedText, isMain: false };
}
