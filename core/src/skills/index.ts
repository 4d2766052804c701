import { BALANCE_SKILLS } from './balance';
import { ENDURANCE_SKILLS } from './endurance';
import { FREESTYLE_SKILLS } from './freestyle';
import type { Skill } from './skill';
import { STATIC_SKILLS } from './static';
import { STRENGTH_SKILLS } from './strength';

export type { Skill };

export const SKILLS: Skill[] = [
  ...STRENGTH_SKILLS,
  ...ENDURANCE_SKILLS,
  ...STATIC_SKILLS,
  ...FREESTYLE_SKILLS,
  ...BALANCE_SKILLS,
];

const SKILLS_BY_ID = new Map(SKILLS.map(skill => [skill.id, skill]));

export function findSkill(id: string): Skill | undefined {
  return SKILLS_BY_ID.get(id);
}
