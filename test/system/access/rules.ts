import { ACCOUNT_RULES } from './accountRules';
import { COMMUNITY_RULES } from './communityRules';
import { MODERATION_RULES } from './moderationRules';
import { PLACE_RULES } from './placeRules';
import { TRAINING_RULES } from './trainingRules';

/** Every route needs at least one rule. It is written apart from the route's `access` field. */
export const ACCESS_RULES = [
  ...ACCOUNT_RULES,
  ...COMMUNITY_RULES,
  ...MODERATION_RULES,
  ...PLACE_RULES,
  ...TRAINING_RULES,
];
