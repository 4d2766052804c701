import { DAY_MS } from '@traction/core/duration';
import { deleteUnattachedMediaJob } from '../../server/src/media/cleanup';
import { getPlace, getTimeFromNow } from '../support/contributions';
import { expect, test } from '../support/journey';
import { createJpeg } from '../support/photos';

async function fillPlaceForm(phone, photoCount) {
  const file = { name: 'park.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() };
  await phone.tapButton('Add a place');
  await phone.page.getByLabel('Name', { exact: true }).fill('Riverside Bars');
  await phone.tapButton('Choose photos');
  await phone.pickFiles(() => phone.tapButton('Choose from library'), Array(photoCount).fill(file));
}

function waitForPendingPlace(phone) {
  return phone.getText('once a moderator approves it').waitFor();
}

function selectRows(server, table) {
  return server.db.selectFrom(table).selectAll().execute();
}

test('Retry after the third of five photos fails stores exactly five', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ athlete: await server.createAthlete() });
  let uploadCount = 0;
  await phone.page.route('**/api/media', route =>
    ++uploadCount === 3 ? route.abort() : route.continue(),
  );
  await fillPlaceForm(phone, 5);
  await phone.tapButton('Submit place');
  await expect(phone.getText('Photo 3 was not sent')).toBeVisible();

  await phone.tapButton('Retry');

  await waitForPendingPlace(phone);
  expect(await selectRows(server, 'photos')).toHaveLength(5);
  expect(await selectRows(server, 'media')).toHaveLength(5);
});

test('a photo cleaned up between upload and attachment is uploaded again', async ({
  server,
  openPhone,
}) => {
  const athlete = await server.createAthlete();
  const phone = await openPhone({ athlete });
  await phone.page.route('**/api/places', route => route.abort(), { times: 1 });
  await fillPlaceForm(phone, 1);
  await phone.tapButton('Submit place');
  await phone.getButton('Retry').waitFor();
  await server.db
    .updateTable('media')
    .set({ createdAt: getTimeFromNow(-2 * DAY_MS) })
    .execute();
  await deleteUnattachedMediaJob.run(server.context, {});
  expect(await selectRows(server, 'media')).toEqual([]);

  await phone.tapButton('Retry');

  await waitForPendingPlace(phone);
  const [place] = await selectRows(server, 'places');
  const [photo] = (await getPlace(athlete, place)).photos;
  expect((await fetch(photo.url)).status).toBe(200);
});

test('Cancel stops an upload and keeps the form', async ({ server, openPhone }) => {
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await phone.page.route('**/api/media', () => undefined);
  await fillPlaceForm(phone, 2);
  await phone.tapButton('Submit place');
  await expect(phone.getText('Sending photo 1 of 2')).toBeVisible();

  await phone.tapButton('Cancel');

  await expect(phone.getButton('Submit place')).toBeEnabled();
  await expect(phone.getText('Photos · 2 of 5')).toBeVisible();
  expect(await selectRows(server, 'places')).toEqual([]);
});

test('Retry after a lost reply creates one place and no duplicate warning', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await phone.page.route('**/api/places', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await fillPlaceForm(phone, 1);
  await phone.tapButton('Submit place');

  await phone.tapButton('Retry');

  await waitForPendingPlace(phone);
  expect(await selectRows(server, 'places')).toHaveLength(1);
});

test('an athlete adds a photo to a place, then deletes it', async ({ server, openPhone }) => {
  const place = await server.insertPlace();
  const phone = await openPhone({ athlete: await server.createAthlete() });
  const file = { name: 'park.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() };
  await phone.openLink(`places/${place.id}`);
  await phone.tapButton('Add photo');
  await phone.tapButton('Choose photos');
  await phone.pickFiles(() => phone.tapButton('Take a photo'), [file]);
  await phone.tapButton('Send');

  await phone.tapButton('Photo 1, pending');
  await phone.tapButton('Delete this photo');
  await phone.tapButton('Delete');

  await expect.poll(() => selectRows(server, 'media')).toEqual([]);
});
