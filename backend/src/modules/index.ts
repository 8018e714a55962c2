import type { Module } from '../http/route';
import { accountModule } from './account';
import { analyticsModule } from './analytics';
import { authModule } from './auth';
import { clubsModule } from './clubs';
import { competitionsModule } from './competitions';
import { eventsModule } from './events';
import { feedModule } from './feed';
import { healthModule } from './health';
import { importsModule } from './imports';
import { inboxModule } from './inbox';
import { nutritionModule } from './nutrition';
import { operationsModule } from './operations';
import { personalDataModule } from './personal-data';
import { plansModule } from './plans';
import { rankingsModule } from './rankings';
import { realtimeModule } from './realtime';
import { sessionsModule } from './sessions';
import { squadModule } from './squad';
import { thresholdsModule } from './thresholds';
import { uploadsModule } from './uploads';

export const MODULES: Module[] = [
  operationsModule,
  authModule,
  accountModule,
  thresholdsModule,
  clubsModule,
  uploadsModule,
  sessionsModule,
  importsModule,
  analyticsModule,
  plansModule,
  squadModule,
  feedModule,
  realtimeModule,
  inboxModule,
  eventsModule,
  competitionsModule,
  rankingsModule,
  nutritionModule,
  healthModule,
  personalDataModule,
];
