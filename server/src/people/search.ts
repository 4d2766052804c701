import type { Page } from '@traction/core/api/page';
import type { Person } from '@traction/core/api/people';
import { foldText } from '@traction/core/text';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { selectPeople, toPerson } from './person';

const MAX_RESULTS = 30;
const MAX_CANDIDATES = 200;
const TRIGRAM_LENGTH = 3;

/** A word shorter than a trigram can use the index only where it starts a word of the name. */
function buildWordCondition(word: string): RawBuilder<boolean> {
  return word.length >= TRIGRAM_LENGTH
    ? sql`search_name like ${`%${word}%`}`
    : sql`(search_name like ${`${word}%`} or search_name like ${`% ${word}%`})`;
}

export async function searchAthletes(
  { db, settings }: Context,
  caller: Caller,
  text: string,
): Promise<Page<Person>> {
  // Folding also removes the wildcards of LIKE.
  const foldedText = foldText(text);
  if (foldedText === '') return { items: [], nextCursor: null };

  const hasPrefix = sql`search_name collate "C" like ${`${foldedText}%`}`;
  const hasEveryWord = sql.join(foldedText.split(' ').map(buildWordCondition), sql` and `);
  const rows = await selectPeople(db, caller)
    .where(
      sql<boolean>`users.id = any(array(
        (select id from users where ${hasPrefix}
          order by search_name collate "C" limit ${MAX_CANDIDATES})
        union all
        (select id from users where ${hasEveryWord} limit ${MAX_CANDIDATES})
      ))`,
    )
    .orderBy(sql`search_name = ${foldedText}`, 'desc')
    .orderBy('isFollowee', 'desc')
    .orderBy(hasPrefix, 'desc')
    .orderBy('followerCount', 'desc')
    .orderBy('searchName')
    .limit(MAX_RESULTS)
    .execute();
  return { items: rows.map(row => toPerson(settings, row)), nextCursor: null };
}
