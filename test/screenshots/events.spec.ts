import { randomUUID } from 'node:crypto';
import { eventRoutes } from '@traction/core/api/events';
import { notifyUser } from '../../server/src/notifications/notify';
import { MONTREAL } from '../support/events';
import { defineScreenshotTour } from '../support/screenshots';
import { PARIS } from '../support/testServer';

async function captureEventStates(phone, events, { captureScreen, t }) {
  const [openEvent, fullEvent, joinedEvent, ownEvent] = events;
  await phone.openLink(`events/${openEvent.id}`);
  await phone.getButton(t('events.join')).waitFor();
  await captureScreen(phone, 'open');

  await phone.openLink(`events/${joinedEvent.id}`);
  await phone.tapButton(t('events.leave.action'));
  await captureScreen(phone, 'leave');
  await phone.tapButton(t('events.leave.keep'));

  await phone.openLink(`events/${ownEvent.id}`);
  await phone.tapButton(t('events.edit'));
  await captureScreen(phone, 'edit');
  await phone.tapButton(t('common.back'));
  await phone.getButton(t('events.cancel.action')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'organizer');
  await phone.tapButton(t('events.cancel.action'));
  await captureScreen(phone, 'cancel');
  await phone.tapButton(t('events.cancel.action'));
  await phone.getText(t('events.cancel.notice')).waitFor();
  await captureScreen(phone, 'cancelled');

  await phone.openLink(`events/${randomUUID()}`);
  await phone.getText(t('events.unavailable.title')).waitFor();
  await captureScreen(phone, 'unavailable');

  await phone.openLink(`events/${fullEvent.id}`);
  await phone.getButton(t('events.seatAlert.add')).waitFor();
  await captureScreen(phone, 'full');
}

async function captureInbox(phone, [event], { server, world, captureScreen, t }) {
  const { athlete, homePark } = world;
  const record = { recordId: randomUUID(), skillId: 'front-lever', value: 12, tier: 'Silver' };
  const payloads = [
    { kind: 'enforcement', subject: 'review', reason: 'Off topic' },
    {
      kind: 'contribution',
      subject: 'photo',
      outcome: 'approved',
      placeId: homePark.id,
      reason: null,
    },
    { kind: 'record', outcome: 'validated', ...record, reason: null },
    { kind: 'event', change: 'reminder', eventId: event.id },
  ];
  await server.db.updateTable('notifications').set({ readAt: new Date().toISOString() }).execute();
  for (const payload of payloads) await notifyUser(server.db, athlete.id, payload);

  const toastButton = phone.getButton(t('notifications.open'));
  await toastButton.waitFor();
  await captureScreen(phone, 'push-toast');
  await phone.openLink('inbox');
  await toastButton.waitFor({ state: 'hidden' });
  await captureScreen(phone, 'inbox');
}

async function captureEmptyStates(phone, { captureScreen, t }) {
  await phone.page.route('**/api/events?*', () => undefined);
  await phone.openLink('feed?segment=events');
  await captureScreen(phone, 'list-loading');

  await phone.page.route('**/api/events?*', route => route.abort());
  await phone.restartApp();
  await phone.openTab(t('common.tabs.feed'));
  await phone.openLink('feed?segment=events');
  await phone.getButton(t('common.retry')).waitFor();
  await captureScreen(phone, 'list-error');

  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.tapButton(t('common.retry'));
  await phone.getText(t('events.list.nearby.emptyMessage')).waitFor();
  await captureScreen(phone, 'list-empty');

  await phone.tapButton(t('notifications.inbox.title'));
  await phone.getText(t('notifications.inbox.emptyTitle')).waitFor();
  await captureScreen(phone, 'inbox-empty');
  await phone.tapButton(t('common.back'));

  await phone.tapButton(t('events.create'));
  await captureScreen(phone, 'form');
  await phone.tapButton(t('events.form.publish'));
  await captureScreen(phone, 'form-errors');
}

defineScreenshotTour('events', async tour => {
  const { server, world, openPhone, captureScreen, t } = tour;
  const { items: events } = await world.athlete.call(eventRoutes.listNearbyEvents, {
    query: PARIS,
  });
  const phone = await openPhone({ athlete: world.athlete });

  await phone.openLink('feed?segment=events');
  await phone.getText(events[0].title).waitFor();
  await captureScreen(phone, 'list');
  await phone.setOffline(true);
  await phone.page.getByRole('radio', { name: t('events.list.joined.label') }).click();
  await captureScreen(phone, 'list-joined-offline');
  await phone.setOffline(false);

  await phone.openLink(`places/${world.homePark.id}`);
  await phone.page.getByRole('tab', { name: t('places.tabs.reviews') }).waitFor();
  await phone.openTab(t('places.tabs.events'));
  await phone.getButton(t('events.create')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'place');

  await captureEventStates(phone, events, tour);
  await captureInbox(phone, events, tour);

  const athlete = await server.createAthlete();
  await captureEmptyStates(await openPhone({ athlete, controls: { position: MONTREAL } }), tour);
});
