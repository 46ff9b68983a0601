import { MATTER_SCENES } from './matterScenes';
import { SECTION_SCENES } from './sectionScenes';
import { TAB_SCENES } from './tabScenes';

export const SCENES = { ...MATTER_SCENES, ...SECTION_SCENES, ...TAB_SCENES };
