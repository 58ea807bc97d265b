// Synthesizes the Player's cue sounds. Usage: npm run generate:sounds
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { CueType } from '../src/types/cue';

interface Chime {
  /** Frequencies in Hz, struck NOTE_INTERVAL_SECONDS apart. */
  notes: number[];
  durationSeconds: number;
  /** Time constant of the fundamental's exponential decay. */
  decaySeconds: number;
  /** Peak amplitude as a fraction of full scale. */
  peakAmplitude: number;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
/** The highest partial is near 4.2 kHz, well below this rate's 8 kHz limit. */
const SAMPLE_RATE = 16_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const INT16_MAX = 32_767;

/** Equals the interval between haptic pulses. */
const NOTE_INTERVAL_SECONDS = 0.15;
const ATTACK_SECONDS = 0.008;
const FADE_OUT_FRACTION = 0.35;

// Notes of the C major pentatonic scale, so that overlapping cues stay consonant.
const C5 = 523.25;
const E5 = 659.26;
const G5 = 783.99;
const A5 = 880;
const C6 = 1046.5;

/** Upper partials are quiet and decay faster, as on a bar struck with a soft mallet. */
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 1, decayRatio: 1 },
  { frequencyRatio: 2, amplitude: 0.22, decayRatio: 0.6 },
  { frequencyRatio: 3, amplitude: 0.05, decayRatio: 0.35 },
  { frequencyRatio: 4.01, amplitude: 0.06, decayRatio: 0.2 },
];

const CHIMES: Record<CueType, Chime> = {
  countdownTick: { notes: [G5], durationSeconds: 0.12, decaySeconds: 0.025, peakAmplitude: 0.2 },
  moveStart: { notes: [C6], durationSeconds: 0.7, decaySeconds: 0.2, peakAmplitude: 0.5 },
  moveEnd: { notes: [G5, C5], durationSeconds: 0.85, decaySeconds: 0.2, peakAmplitude: 0.55 },
  switchSides: {
    notes: [E5, A5, E5],
    durationSeconds: 0.85,
    decaySeconds: 0.12,
    peakAmplitude: 0.55,
  },
  sessionComplete: {
    notes: [C5, E5, G5, C6],
    durationSeconds: 1.6,
    decaySeconds: 0.35,
    peakAmplitude: 0.6,
  },
};

/** A raised-cosine ramp from 0 to 1 as `progress` goes from 0 to 1. A step would click. */
function computeRampGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

function computeNoteSample(
  frequency: number,
  elapsedSeconds: number,
  decaySeconds: number,
): number {
  if (elapsedSeconds < 0) {
    return 0;
  }
  let sample = 0;
  for (const { frequencyRatio, amplitude, decayRatio } of PARTIALS) {
    const envelope = amplitude * Math.exp(-elapsedSeconds / (decaySeconds * decayRatio));
    sample += envelope * Math.sin(2 * Math.PI * frequency * frequencyRatio * elapsedSeconds);
  }
  return sample * computeRampGain(elapsedSeconds / ATTACK_SECONDS);
}

function synthesizeChime({ notes, durationSeconds, decaySeconds, peakAmplitude }: Chime): number[] {
  const sampleCount = Math.round(durationSeconds * SAMPLE_RATE);
  const fadeOutSeconds = durationSeconds * FADE_OUT_FRACTION;
  const samples = Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const seconds = sampleIndex / SAMPLE_RATE;
    let sample = 0;
    for (const [noteIndex, frequency] of notes.entries()) {
      const elapsedSeconds = seconds - noteIndex * NOTE_INTERVAL_SECONDS;
      sample += computeNoteSample(frequency, elapsedSeconds, decaySeconds);
    }
    return sample * computeRampGain((durationSeconds - seconds) / fadeOutSeconds);
  });
  const gain = peakAmplitude / Math.max(...samples.map(Math.abs));
  return samples.map((sample) => sample * gain);
}

/** Encodes `samples` in the range -1 to 1 as a mono, 16-bit PCM WAV file. */
function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28); // Byte rate
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32); // Block alignment
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34); // Bit depth
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  for (const [index, sample] of samples.entries()) {
    wav.writeInt16LE(Math.round(sample * INT16_MAX), WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  }
  return wav;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [cueType, chime] of Object.entries(CHIMES)) {
  const wav = encodeWav(synthesizeChime(chime));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${cueType}.wav`), wav);
  console.log(`${cueType}.wav: ${wav.length} bytes`);
}
