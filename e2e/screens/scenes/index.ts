import type { Scenes } from '../scene';
import { ACCOUNT_SCENES } from './account';
import { BROWSING_SCENES } from './browsing';
import { ORDER_SCENES } from './orders';
import { SELLING_SCENES } from './selling';
import { STAFF_SCENES } from './staff';
import { deriveStateScenes } from './states';

const LOADED_SCENES: Scenes = {
  ...ACCOUNT_SCENES,
  ...BROWSING_SCENES,
  ...SELLING_SCENES,
  ...ORDER_SCENES,
  ...STAFF_SCENES,
};

export const SCENES: Scenes = { ...LOADED_SCENES, ...deriveStateScenes(LOADED_SCENES) };
