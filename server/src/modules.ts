import { accountsModule } from './accounts/module';
import { authModule } from './auth/module';
import { billingModule } from './billing/module';
import { eventsModule } from './events/module';
import { feedModule } from './feed/module';
import { geoModule } from './geo/module';
import { healthModule } from './health/module';
import { legalModule } from './legal/module';
import { mapModule } from './map/module';
import { mediaModule } from './media/module';
import { moderationModule } from './moderation/module';
import { notificationsModule } from './notifications/module';
import { openApiModule } from './openApi/module';
import { peopleModule } from './people/module';
import { placesModule } from './places/module';
import { progressModule } from './progress/module';
import { realtimeModule } from './realtime/module';
import { recordsModule } from './records/module';
import { safetyModule } from './safety/module';
import { sessionsModule } from './sessions/module';
import { trainingModule } from './training/module';
import { usersModule } from './users/module';
import type { Module } from './module';

export const MODULES: Module[] = [
  // First, because the WebSocket plugin must be registered before any route.
  realtimeModule,
  // Second, because it describes the routes that are added after it.
  openApiModule,
  accountsModule,
  authModule,
  billingModule,
  eventsModule,
  feedModule,
  geoModule,
  healthModule,
  legalModule,
  mapModule,
  mediaModule,
  moderationModule,
  notificationsModule,
  peopleModule,
  placesModule,
  progressModule,
  recordsModule,
  safetyModule,
  sessionsModule,
  trainingModule,
  usersModule,
];
