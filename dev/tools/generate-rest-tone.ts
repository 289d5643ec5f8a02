/** Writes assets/sounds/rest_end.wav. Run with `npx tsx dev/tools/generate-rest-tone.ts`. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = path.join(__dirname, '../../assets/sounds/rest_end.wav');
const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const DURATION_SEC = 1.1;
const ATTACK_SEC = 0.004;
const FADE_OUT_SEC = 0.15;
/** About -1 dBFS, which leaves headroom for resampling. */
const PEAK_AMPLITUDE = 0.89 * 32_767;

/** A rising A major triad. Phone speakers and hearing are both most efficient at 1 to 4 kHz. */
const NOTES = [
  { startSec: 0, frequencyHz: 1108.73, decaySec: 0.11 },
  { startSec: 0.14, frequencyHz: 1318.51, decaySec: 0.11 },
  { startSec: 0.28, frequencyHz: 1760, decaySec: 0.26 },
];
const HARMONIC_GAINS = [1, 0.35, 0.12];

function getNoteAmplitude(note: (typeof NOTES)[number], timeSec: number): number {
  const elapsedSec = timeSec - note.startSec;
  if (elapsedSec < 0) return 0;
  const attackGain = Math.min(1, elapsedSec / ATTACK_SEC);
  return HARMONIC_GAINS.reduce((amplitude, gain, index) => {
    const harmonic = index + 1;
    const decayGain = Math.exp((-elapsedSec * harmonic) / note.decaySec);
    const phase = 2 * Math.PI * note.frequencyHz * harmonic * elapsedSec;
    return amplitude + attackGain * gain * decayGain * Math.sin(phase);
  }, 0);
}

function synthesizeSamples(): number[] {
  const samples = Array.from({ length: Math.round(DURATION_SEC * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const fadeGain = Math.min(1, (DURATION_SEC - timeSec) / FADE_OUT_SEC);
    return fadeGain * NOTES.reduce((sum, note) => sum + getNoteAmplitude(note, timeSec), 0);
  });
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => Math.round((sample / peak) * PEAK_AMPLITUDE));
}

/** Encodes mono 16-bit linear PCM, which both platforms accept as a notification sound. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => data.writeInt16LE(sample, index * BYTES_PER_SAMPLE));

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

writeFileSync(OUTPUT_PATH, encodeWav(synthesizeSamples()));
