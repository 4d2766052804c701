import type { Category, MeasureUnit } from '../categories';
import type { Equipment } from '../equipment';
import type { LocalizedText } from '../locale';

export interface Skill {
  id: string;
  name: LocalizedText;
  category: Category;
  unit: MeasureUnit;
  /** `records.tier_points` stores the tier, so changing these values needs a migration. */
  tierThresholds: [number, number, number, number];
  /** The catalog exercise whose logged sets meet this skill's standard, if there is one. */
  exerciseId: string | null;
  equipment: Equipment[];
  standard: LocalizedText;
  filmingTip: LocalizedText;
}
