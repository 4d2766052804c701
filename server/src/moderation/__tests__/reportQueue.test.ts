import { placeModerationRoutes as routes } from '@traction/core/api/placeModeration';
import { reportRoutes } from '@traction/core/api/reports';
import { DAY_MS } from '@traction/core/duration';
import { beforeEach, expect, test } from 'vitest';
import { getPlace, getTimeFromNow, sendDecision } from '../../../../test/support/contributions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();
const NOTICE = { text: 'High bar removed', endsAt: getTimeFromNow(DAY_MS) };
let athlete, moderator, place, report;

function createReport(note) {
  return athlete.call(reportRoutes.createReport, {
    params: { id: place.id },
    body: { kind: 'broken', note },
  });
}

async function decideAndGetPlace(fields) {
  await sendDecision(moderator, routes.decideReport, report, fields);
  return getPlace(athlete, place);
}

beforeEach(async () => {
  [athlete, moderator, place] = await Promise.all([
    server.createAthlete(),
    server.createModerator(),
    server.insertPlace(),
  ]);
  report = await createReport('Loose bar');
});

test('shows an open report to other athletes without its note', async () => {
  const { openReports } = await getPlace(await server.createAthlete(), place);

  expect(openReports).toEqual([
    { id: report.id, kind: 'broken', note: null, createdAt: report.createdAt },
  ]);
});

test('shows the note to its author and to moderators', async () => {
  for (const viewer of [athlete, moderator]) {
    expect((await getPlace(viewer, place)).openReports).toMatchObject([{ note: 'Loose bar' }]);
  }
});

test('edits the open report when the athlete reports the same kind again', async () => {
  await createReport('Two loose bars');

  expect((await getPlace(athlete, place)).openReports).toMatchObject([{ note: 'Two loose bars' }]);
});

test('an approval replaces the report with the notice', async () => {
  expect(await decideAndGetPlace({ notice: NOTICE })).toMatchObject({
    openReports: [],
    notices: [{ ...NOTICE, kind: 'broken' }],
  });
});

test('a rejection leaves no notice', async () => {
  expect(await decideAndGetPlace({ decision: 'reject', notice: NOTICE })).toMatchObject({
    openReports: [],
    notices: [],
  });
});

test('hides a notice after its end date', async () => {
  const { notices } = await decideAndGetPlace({ notice: { endsAt: getTimeFromNow(-1000) } });

  expect(notices).toEqual([]);
});

test('a moderator can end a notice early', async () => {
  const { notices } = await decideAndGetPlace({ notice: NOTICE });

  await moderator.call(routes.endNotice, { params: { id: notices[0].id } });

  expect((await getPlace(athlete, place)).notices).toEqual([]);
});
