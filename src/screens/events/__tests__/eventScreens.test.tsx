import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { eventRefusals, eventRoutes } from '@traction/core/api/events';
import { RefusalError } from '@traction/core/refusal';
import { createTestDevice } from '../../../../test/app/renderApp';

const EVENT_ID = '22222222-2222-4222-8222-222222222222';
const PLACE = {
  id: '33333333-3333-4333-8333-333333333333',
  type: 'park',
  name: 'Test Park',
  town: 'Paris',
  lat: 48.85,
  lon: 2.35,
};

function buildEvent(overrides = {}) {
  return {
    id: EVENT_ID,
    placeId: PLACE.id,
    place: PLACE,
    organizerId: '44444444-4444-4444-8444-444444444444',
    title: 'Test Meetup',
    description: '',
    startsAt: '2099-04-03T08:00:00.000Z',
    utcOffsetMin: 120,
    capacity: 4,
    attendeeCount: 3,
    attendees: [],
    attendeeIds: [],
    isAttending: false,
    hasSeatAlert: false,
    status: 'scheduled',
    ...overrides,
  };
}

async function renderWithEvent(screenName, overrides) {
  const device = createTestDevice();
  device.api.on(eventRoutes.getEvent, () => buildEvent(overrides));
  await device.renderScreen(screenName, { params: { eventId: EVENT_ID } });
  return device;
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

describe('EventScreen', () => {
  test('opens directions to the place', async () => {
    const { services } = await renderWithEvent('Event');

    await pressButton('Directions');

    expect(services.system.openDirections).toHaveBeenCalledWith(PLACE, 'Test Park');
  });

  test('requests notification permission after a join', async () => {
    const { api, services } = await renderWithEvent('Event');
    api.on(eventRoutes.joinEvent, () => buildEvent({ isAttending: true }));
    services.push.getPermission = async () => 'undetermined';
    services.push.requestPermission = jest.fn(async () => 'granted');

    await pressButton('Join');

    await waitFor(() => expect(services.push.requestPermission).toHaveBeenCalled());
  });

  test('offers no Leave button after the start', async () => {
    await renderWithEvent('Event', { isAttending: true, startsAt: new Date().toISOString() });

    expect(await screen.findByText('Started')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Leave event' })).toBeNull();
  });
});

describe('EventFormScreen', () => {
  test('stops the capacity stepper at the attendee count', async () => {
    await renderWithEvent('EventForm');

    await pressButton('One seat fewer');

    expect(screen.getByRole('button', { name: 'One seat fewer' })).toBeDisabled();
  });

  test('replaces the start hint with the server’s refusal', async () => {
    const { api } = await renderWithEvent('EventForm');
    api.on(eventRoutes.updateEvent, () => {
      throw new RefusalError(eventRefusals.startInPast);
    });

    await pressButton('Save');

    expect(await screen.findByText(eventRefusals.startInPast.message.en)).toBeOnTheScreen();
    expect(screen.queryByText('In the place’s local time.')).toBeNull();
  });

  test('asks before discarding an edit', async () => {
    await renderWithEvent('EventForm');
    await fireEvent.changeText(await screen.findByLabelText('Title'), 'Renamed');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
