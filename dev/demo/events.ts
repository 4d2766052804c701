import { eventRoutes } from '@traction/core/api/events';
import { addDays, format } from 'date-fns';
import type { DevAthlete } from '../server/apiClient';
import type { DemoPlace, DemoWorld } from './demoWorld';

interface DemoEvent {
  title: string;
  description: string;
  place: DemoPlace | undefined;
  daysAhead: number;
  time: string;
  capacity: number;
  /** The first is the organizer. */
  attendees: DevAthlete[];
}

// Made up: none of these events exists.
function listDemoEvents({ athlete, otherAthletes, homePark, otherPlaces }: DemoWorld): DemoEvent[] {
  return [
    {
      title: 'First muscle-up workshop (demo)',
      description: 'False grip, high pulls and transitions with bands. Come with 8 clean pull-ups.',
      place: homePark,
      daysAhead: 1,
      time: '18:30',
      capacity: 12,
      attendees: otherAthletes.slice(0, 5),
    },
    {
      title: 'Rings in a small group (demo)',
      description: 'Two pairs of rings, so four athletes at most.',
      place: otherPlaces[0],
      daysAhead: 2,
      time: '10:00',
      capacity: 4,
      attendees: otherAthletes.slice(4, 8),
    },
    {
      title: 'Sets and reps after work (demo)',
      description: 'Pyramids of pull-ups, dips and push-ups. All levels.',
      place: otherPlaces[3],
      daysAhead: 4,
      time: '19:00',
      capacity: 20,
      attendees: [...otherAthletes.slice(1, 7), athlete],
    },
    {
      title: 'Handstand practice (demo)',
      description: 'Wrist warm-up, wall drills, then free holds in pairs.',
      place: homePark,
      daysAhead: 6,
      time: '09:30',
      capacity: 8,
      attendees: [athlete, ...otherAthletes.slice(2, 4)],
    },
    {
      title: 'Freestyle jam (demo)',
      description: '',
      place: otherPlaces[2],
      daysAhead: 9,
      time: '15:00',
      capacity: 50,
      attendees: otherAthletes.slice(3, 8),
    },
  ];
}

export async function seedEvents(world: DemoWorld): Promise<void> {
  for (const { place, daysAhead, time, attendees, ...fields } of listDemoEvents(world)) {
    const [organizer, ...otherAttendees] = attendees;
    if (!organizer || !place) {
      throw new Error(`Demo event has no organizer or place: title=${fields.title}`);
    }
    const date = format(addDays(new Date(), daysAhead), 'yyyy-MM-dd');
    const { id } = await organizer.call(eventRoutes.createEvent, {
      body: { ...fields, placeId: place.id, localStartsAt: `${date}T${time}` },
    });
    for (const attendee of otherAttendees) {
      await attendee.call(eventRoutes.joinEvent, { params: { id } });
    }
  }
}
