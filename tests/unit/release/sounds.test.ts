import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOUND_DIRECTORY = path.join(__dirname, '../../../assets/sounds');
const FILE_NAMES = readdirSync(SOUND_DIRECTORY).filter((fileName) => fileName.endsWith('.wav'));
const WAV_HEADER_BYTES = 44;
const INT16_MAX = 32_767;

function readSound(fileName: string): Buffer {
  return readFileSync(path.join(SOUND_DIRECTORY, fileName));
}

/** Decodes 16-bit PCM to the range -1 to 1. */
function readSamples(fileName: string): number[] {
  const data = readSound(fileName).subarray(WAV_HEADER_BYTES);
  return Array.from(
    { length: data.length / 2 },
    (_, index) => data.readInt16LE(index * 2) / INT16_MAX,
  );
}

function getPeakAmplitude(samples: number[]): number {
  return Math.max(...samples.map(Math.abs));
}

it('ships five distinct sounds', () => {
  const contents = FILE_NAMES.map((fileName) => readSound(fileName).toString('base64'));

  expect(new Set(contents).size).toBe(5);
});

it('keeps the sounds within 150 KB in total', () => {
  expect(Buffer.concat(FILE_NAMES.map(readSound)).length).toBeLessThanOrEqual(150_000);
});

it.each(FILE_NAMES)('%s fades in and out, so that it does not click', (fileName) => {
  const samples = readSamples(fileName);

  expect(getPeakAmplitude([...samples.slice(0, 8), ...samples.slice(-8)])).toBeLessThan(0.005);
});

it.each(FILE_NAMES)('%s is audible and does not clip', (fileName) => {
  const peakAmplitude = getPeakAmplitude(readSamples(fileName));

  expect(peakAmplitude).toBeGreaterThan(0.1);
  expect(peakAmplitude).toBeLessThan(0.7);
});

it('keeps the tick below half the amplitude of every other sound', () => {
  const otherPeaks = FILE_NAMES.filter((fileName) => fileName !== 'countdownTick.wav').map(
    (fileName) => getPeakAmplitude(readSamples(fileName)),
  );

  expect(getPeakAmplitude(readSamples('countdownTick.wav'))).toBeLessThan(
    Math.min(...otherPeaks) / 2,
  );
});
