const SAMPLE_RATE = 8000;
const HEADER_BYTES = 44;
const BASE_FREQUENCY_HZ = 220;
const NOTE_DURATION_SEC = 1;

/** The header of a 16-bit mono PCM file. */
function createHeader(dataBytes: number): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

/** A soft, bell-like note `elapsedSec` after it is struck; from -1 to 1. */
function getAmplitude(semitone: number, elapsedSec: number): number {
  const phase = 2 * Math.PI * BASE_FREQUENCY_HZ * 2 ** (semitone / 12) * elapsedSec;
  const envelope = Math.min(1, elapsedSec * 50) * (1 - elapsedSec / NOTE_DURATION_SEC) ** 2;
  return envelope * (0.3 * Math.sin(phase) + 0.1 * Math.sin(2 * phase));
}

/** A WAV file that repeats a tune, given in semitones above A3, at one note a second. */
export function synthesizeWav(semitones: number[], durationSec: number): Buffer {
  const samples = Int16Array.from({ length: durationSec * SAMPLE_RATE }, (_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE;
    const semitone = semitones[Math.floor(timeSec / NOTE_DURATION_SEC) % semitones.length] ?? 0;
    return getAmplitude(semitone, timeSec % NOTE_DURATION_SEC) * 0x7fff;
  });
  return Buffer.concat([createHeader(samples.byteLength), Buffer.from(samples.buffer)]);
}
