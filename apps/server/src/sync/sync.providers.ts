import type { Provider } from '@nestjs/common';
import { DetailsSyncService } from './details/details-sync.service.ts';
import { DetailsRepository } from './details/details.repository.ts';
import { LeagueLock } from './league-lock.ts';
import { LeagueSyncService } from './league-sync.service.ts';
import { RecapSyncService } from './recaps/recap-sync.service.ts';
import { RecapsRepository } from './recaps/recaps.repository.ts';
import { ScheduleSyncService } from './schedule/schedule-sync.service.ts';
import { ScheduleRepository } from './schedule/schedule.repository.ts';
import { SeasonImportService } from './season-import.service.ts';
import { StandingsSyncRepository } from './standings/standings-sync.repository.ts';
import { StandingsSyncService } from './standings/standings-sync.service.ts';
import { SyncScheduler } from './sync-scheduler.ts';
import { SyncStateRepository } from './sync-state.repository.ts';

export const SYNC_PROVIDERS: Provider[] = [
  DetailsRepository,
  DetailsSyncService,
  LeagueLock,
  LeagueSyncService,
  RecapsRepository,
  RecapSyncService,
  ScheduleRepository,
  ScheduleSyncService,
  SeasonImportService,
  StandingsSyncRepository,
  StandingsSyncService,
  SyncScheduler,
  SyncStateRepository,
];
