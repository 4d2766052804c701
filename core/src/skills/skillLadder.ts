import { LADDERS, type Ladder } from '../catalog/ladders';
import type { Skill } from './index';

/** Prefers the ladder with the skill's own id, because other ladders can use it as a step. */
export function findSkillLadder(skill: Skill): Ladder | undefined {
  const ladders = LADDERS.filter(ladder =>
    ladder.steps.some(step => step.exerciseId === skill.exerciseId),
  );
  return ladders.find(ladder => ladder.id === skill.id) ?? ladders[0];
}
