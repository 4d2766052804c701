import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { REACTION_TYPES } from '../api/feed';
import { applyReaction, insertActivity } from '../feed';

const UNREACTED = { reactionCounts: { fire: 2, clap: 0, strong: 5 }, myReactions: [] };

/** Three consecutive positions share a timestamp, so the id breaks the tie. */
function buildActivity(position: number) {
  return {
    id: String(position).padStart(3, '0'),
    createdAt: new Date(Math.floor(position / 3)).toISOString(),
  };
}

function buildPage(positions: number[], nextCursor: string | null = null) {
  return { items: positions.map(buildActivity), nextCursor };
}

function listPositions(pages): number[] {
  return pages.flatMap(page => page.items.map(item => Number(item.id)));
}

test("any sequence of changes counts each of the viewer's reactions once", () => {
  const changesArbitrary = fc.array(fc.tuple(fc.constantFrom(...REACTION_TYPES), fc.boolean()));
  return fc.assert(
    fc.asyncProperty(changesArbitrary, async changes => {
      const { reactionCounts, myReactions } = changes.reduce(
        (activity, [type, isSet]) => applyReaction(activity, type, isSet),
        UNREACTED,
      );

      for (const type of REACTION_TYPES) {
        expect(reactionCounts[type]).toBe(
          UNREACTED.reactionCounts[type] + Number(myReactions.includes(type)),
        );
      }
    }),
  );
});

test('activities inserted in any order end up newest first, each once', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.nat(40)), async positions => {
      const pages = positions
        .map(buildActivity)
        .reduce(insertActivity, [buildPage([30, 20], 'cursor'), buildPage([10])]);

      expect(listPositions(pages)).toEqual(
        [...new Set([30, 20, 10, ...positions])].sort((a, b) => b - a),
      );
    }),
  ));

test('an activity older than the loaded pages is left to its own page', () => {
  const pages = insertActivity([buildPage([30, 20], 'cursor')], buildActivity(5));

  expect(listPositions(pages)).toEqual([30, 20]);
});
