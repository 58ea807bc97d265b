import { createAction } from '@reduxjs/toolkit';
import type { LaunchData } from '../services/storage/repository';
import type { Instant } from '../types/time';

export const launchDataLoaded = createAction<LaunchData & { instant: Instant }>(
  'app/launchDataLoaded',
);

export const userDataErased = createAction('app/userDataErased');
