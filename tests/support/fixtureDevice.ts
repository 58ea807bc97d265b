import FORMAT_VERSION_1 from '../fixtures/formatVersion1.json';
import { createTestDevice } from './testDevice';

export const FIXTURE_KEYS = Object.keys(FORMAT_VERSION_1);

export function getFixtureData(key: string) {
  return FORMAT_VERSION_1[key].data;
}

/** A subscriber's phone that stores exactly the values of the format version 1 fixture. */
export function createFixtureDevice() {
  const device = createTestDevice(null);
  device.billing.ownedPlan = 'yearly';
  for (const key of FIXTURE_KEYS)
    device.storedValues.set(key, JSON.stringify(FORMAT_VERSION_1[key]));
  return device;
}
