import type { Coordinates } from '@traction/core/geo';
import type { DevAthlete } from '../server/apiClient';
import type { DevServer } from '../server/startDevServer';

export interface DemoPlace extends Coordinates {
  id: string;
  name: string;
}

/** The made-up accounts and places that each subject's demo data builds on. */
export interface DemoWorld {
  server: DevServer;
  /** The default test login. */
  athlete: DevAthlete;
  moderator: DevAthlete;
  otherAthletes: DevAthlete[];
  /** Within check-in distance of the preview's default position. */
  homePark: DemoPlace;
  otherPlaces: DemoPlace[];
}
