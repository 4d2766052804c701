import { accounts } from './accounts';
import { arena } from './arena';
import { common } from './common';
import { events } from './events';
import { feed } from './feed';
import { history } from './history';
import { map } from './map';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { people } from './people';
import { places } from './places';
import { pro } from './pro';
import { profile } from './profile';
import { progression } from './progression';
import { safety } from './safety';
import { settings } from './settings';
import { stories } from './stories';
import { training } from './training';
import { workout } from './workout';
import { workoutImport } from './workoutImport';

export const en = {
  accounts,
  arena,
  common,
  events,
  feed,
  history,
  map,
  moderation,
  notifications,
  people,
  places,
  pro,
  profile,
  progression,
  safety,
  settings,
  stories,
  training,
  workout,
  workoutImport,
};
