import { eventRoutes } from '@traction/core/api/events';
import { notificationRoutes } from '@traction/core/api/notifications';
import { createAttendee, createTestEvent } from '../support/events';
import { expect, test } from '../support/journey';

/** Opens an attendee's phone, cancels their event and waits for the push. */
async function receiveCancellationPush(server, openPhone) {
  const { event, organizer, params } = await createTestEvent(server);
  const phone = await openPhone({ athlete: await createAttendee(server, event) });
  await expect.poll(() => server.db.selectFrom('devices').select('id').execute()).toHaveLength(1);
  await organizer.call(eventRoutes.cancelEvent, { params });
  await expect.poll(() => phone.getDeviceEvents('push')).toHaveLength(1);
  const [push] = await phone.getDeviceEvents('push');
  return { phone, push };
}

async function openSettings(phone) {
  await phone.openTab('Profile');
  await phone.tapButton('Settings');
}

test('A tapped push opens its screen', async ({ server, openPhone }) => {
  const { phone, push } = await receiveCancellationPush(server, openPhone);

  await phone.setControls({ tappedPush: push });

  await expect(phone.getText('This event was cancelled.')).toBeVisible();
});

test('A tapped push opens its screen from a cold start', async ({ server, openPhone }) => {
  const { phone, push } = await receiveCancellationPush(server, openPhone);

  await phone.page.addInitScript(
    text => localStorage.setItem('control:tappedPush', text),
    JSON.stringify(push),
  );
  await phone.restartApp();

  await expect(phone.getText('This event was cancelled.')).toBeVisible();
});

test('Opening the inbox clears its unread count', async ({ server, openPhone }) => {
  const { phone } = await receiveCancellationPush(server, openPhone);
  await phone.openTab('Feed');

  await phone.tapButton('Inbox, 1 unread');
  await expect(phone.getText(/^New · /)).toBeVisible();
  await phone.tapButton('Back');

  await expect(phone.getButton('Inbox')).toBeVisible();
});

test('A push toggle is saved to the account', async ({ server, openPhone }) => {
  const athlete = await server.createAthlete();
  const phone = await openPhone({ athlete });
  await openSettings(phone);

  await phone.page.getByRole('switch', { name: 'New followers' }).click();

  await expect
    .poll(() => athlete.call(notificationRoutes.getPushSettings))
    .toMatchObject({ followers: false });
});

test('A push toggle rolls back when its save fails', async ({ server, openPhone }) => {
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await openSettings(phone);
  const toggle = phone.page.getByRole('switch', { name: 'New followers' });
  await expect(toggle).toBeChecked();
  await phone.setOffline(true);

  await toggle.click();

  await expect(phone.page.getByRole('alert').getByText(/cannot be reached/)).toBeVisible();
  await expect(toggle).toBeChecked();
});

test('Settings shows a banner when notifications are denied', async ({ server, openPhone }) => {
  const athlete = await server.createAthlete();
  const phone = await openPhone({ athlete, controls: { notificationPermission: 'denied' } });

  await openSettings(phone);

  await expect(phone.getText('Notifications are off')).toBeVisible();
});
