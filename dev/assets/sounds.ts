import { ANDROID_RESOURCES, writeAsset } from './output';

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 29_000;
const ATTACK_SEC = 0.004;

interface Note {
  frequencyHz: number;
  startSec: number;
  durationSec: number;
}

const SOUNDS: Record<string, Note[]> = {
  countdown: [{ frequencyHz: 880, startSec: 0, durationSec: 0.16 }],
  timer_end: [
    { frequencyHz: 880, startSec: 0, durationSec: 0.3 },
    { frequencyHz: 1319, startSec: 0.13, durationSec: 0.3 },
    { frequencyHz: 1760, startSec: 0.26, durationSec: 0.7 },
  ],
};

function sampleNote({ frequencyHz, startSec, durationSec }: Note, timeSec: number): number {
  const elapsedSec = timeSec - startSec;
  if (elapsedSec < 0 || elapsedSec > durationSec) return 0;
  const envelope = Math.min(elapsedSec / ATTACK_SEC, 1) * (1 - elapsedSec / durationSec) ** 2;
  const phase = 2 * Math.PI * frequencyHz * elapsedSec;
  // The second harmonic keeps the note audible over music.
  return envelope * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
}

function synthesizeSamples(notes: Note[]): Int16Array {
  const durationSec = Math.max(...notes.map(note => note.startSec + note.durationSec));
  const samples = Array.from({ length: Math.ceil(durationSec * SAMPLE_RATE_HZ) }, (_, index) =>
    notes.reduce((sum, note) => sum + sampleNote(note, index / SAMPLE_RATE_HZ), 0),
  );
  const peak = Math.max(...samples.map(Math.abs));
  return Int16Array.from(samples, sample => Math.round((sample / peak) * PEAK_AMPLITUDE));
}

function encodeWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

export async function writeSounds(): Promise<void> {
  for (const [name, notes] of Object.entries(SOUNDS)) {
    const wav = encodeWav(synthesizeSamples(notes));
    await writeAsset(`assets/sounds/${name}.wav`, wav);
    await writeAsset(`${ANDROID_RESOURCES}/raw/${name}.wav`, wav);
  }
}
