import type { ListTemplate } from './templates/defineItems';
import { GENERAL_BUILDING } from './templates/generalBuilding';
import { SAFETY_WALK } from './templates/safetyWalk';
import { SNAGGING } from './templates/snagging';

export const LIST_TEMPLATES: readonly ListTemplate[] = [GENERAL_BUILDING, SNAGGING, SAFETY_WALK];
