import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  MAX_QUEUE_COUNT,
  moderationRefusals,
  moderationRoutes,
} from '@traction/core/api/moderation';
import { placeModerationRoutes as routes } from '@traction/core/api/placeModeration';
import { RefusalError } from '@traction/core/refusal';
import { differenceInCalendarDays } from 'date-fns';
import { buildPlace, PLACE_ID } from '../../../../test/app/places';
import { buildUser, createTestDevice } from '../../../../test/app/renderApp';

const PLACE_FIELDS = {
  address: '',
  mapLink: null,
  equipment: ['bars', 'rings'],
  photos: [],
  duplicates: [],
};
let device;

beforeEach(() => {
  device = createTestDevice();
  device.api.on(routes.decidePlace, () => undefined);
  device.api.on(routes.decideReport, () => undefined);
});

async function pressControl(name, role = 'button') {
  await fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

async function openQueue(name, route, fields) {
  const item = {
    id: PLACE_ID,
    place: buildPlace(),
    author: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
  device.api.on(route, () => ({ items: [item], nextCursor: null }));
  await device.renderScreen('Moderation', { user: buildUser({ role: 'moderator' }) });
  await pressControl(name, 'radio');
}

async function getDecision(route) {
  await screen.findByText('Decision saved.');
  return device.api.getRequests(route)[0].body;
}

async function approveReport(kind) {
  await openQueue('Reports', routes.listReports, { kind, note: 'Private note' });
  await pressControl('Approve');
  const sheet = within(await screen.findByLabelText('Approve the report'));
  await fireEvent.press(sheet.getByRole('button', { name: 'Approve' }));
  return getDecision(routes.decideReport);
}

test('shows no queue to an athlete', async () => {
  await device.renderScreen('Moderation');

  expect(await screen.findByText('This screen is for moderators')).toBeOnTheScreen();
});

test('approves a place with the equipment left ticked', async () => {
  await openQueue('Places', routes.listPlaces, PLACE_FIELDS);

  await pressControl('Rings', 'checkbox');
  await pressControl('Approve');

  expect(await getDecision(routes.decidePlace)).toMatchObject({
    decision: 'approve',
    equipment: ['bars'],
  });
});

test('rejects with a preset reason', async () => {
  await openQueue('Places', routes.listPlaces, PLACE_FIELDS);

  await pressControl('Reject');
  await pressControl('Not open to the public', 'radio');
  await pressControl('Reject');

  expect(await getDecision(routes.decidePlace)).toMatchObject({
    decision: 'reject',
    reason: 'Not open to the public',
  });
});

test('says when another moderator decided first', async () => {
  device.api.on(routes.decidePlace, () => {
    throw new RefusalError(moderationRefusals.alreadyDecided);
  });
  await openQueue('Places', routes.listPlaces, PLACE_FIELDS);

  await pressControl('Approve');

  expect(await screen.findByText(moderationRefusals.alreadyDecided.message.en)).toBeOnTheScreen();
});

test('presets a notice of 30 days', async () => {
  const { notice } = await approveReport('broken');

  expect(differenceInCalendarDays(notice.endsAt, Date.now())).toBe(30);
});

test('presets no notice for a report of kind "other"', async () => {
  expect((await approveReport('other')).notice).toBeUndefined();
});

test.each([
  [MAX_QUEUE_COUNT - 1, 'Places · 999'],
  [MAX_QUEUE_COUNT, 'Places · 999+'],
])('labels a queue count of %d as "%s"', async (places, name) => {
  const summary = { places, records: 0, corrections: 0, photos: 0, reports: 0, contentReports: 0 };
  device.api.on(moderationRoutes.getSummary, () => summary);

  await device.renderScreen('Moderation', { user: buildUser({ role: 'moderator' }) });

  expect(await screen.findByRole('radio', { name })).toBeTruthy();
});
