import { createFixtureDevice, FIXTURE_KEYS, getFixtureData } from '../../support/fixtureDevice';

export const UNREADABLE_DATA_MESSAGE = /^Some saved data couldn't be read/;

/** Gives the last field of `data`, or of its first item, the wrong type. */
function corruptField(data) {
  if (Array.isArray(data)) return [corruptField(data[0]), ...data.slice(1)];
  return { ...data, [Object.keys(data).at(-1)]: 42 };
}

const CORRUPTIONS = {
  'truncated JSON': (data) => JSON.stringify({ version: 1, data }).slice(0, -20),
  'a value of the wrong type': () => JSON.stringify({ version: 1, data: 'text' }),
  'a field of the wrong type': (data) => JSON.stringify({ version: 1, data: corruptField(data) }),
  'a newer format version': (data) => JSON.stringify({ version: 1000, data }),
};

/** Every corruption under every key. */
export const CORRUPTION_CASES = FIXTURE_KEYS.flatMap((key) =>
  Object.keys(CORRUPTIONS).map((corruption) => ({ key, corruption })),
);

export function createCorruptDevice({ key, corruption }) {
  const device = createFixtureDevice();
  const corruptText = CORRUPTIONS[corruption](getFixtureData(key));
  device.storedValues.set(key, corruptText);
  const countCorruptCopies = () =>
    [...device.storedValues.values()].filter((text) => text === corruptText).length;
  return { device, countCorruptCopies };
}
