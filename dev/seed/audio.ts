import { publishRecording, type SampleRecording } from '../audio/publishRecording';
import type { SeedContext } from './seedContext';

/** Oldest first. They are synthesised tunes, so the repository holds no audio. */
const RECORDINGS: SampleRecording[] = [
  { id: 'short-tune', title: 'Kısa ezgi', durationSec: 8, semitones: [7, 5, 3, 0] },
  {
    id: 'scale-exercise',
    title: 'Dizi çalışması: sekiz seste çıkış ve iniş',
    durationSec: 64,
    semitones: [0, 2, 4, 5, 7, 9, 11, 12, 12, 11, 9, 7, 5, 4, 2, 0],
  },
  {
    id: 'evening-tune',
    title: 'Akşam ezgisi',
    durationSec: 96,
    semitones: [0, 1, 4, 5, 7, 5, 4, 1],
  },
  {
    id: 'morning-tune',
    title: 'Sabah ezgisi',
    durationSec: 152,
    semitones: [0, 2, 3, 7, 5, 3, 2, 0],
  },
];

export async function seedAudio({ firestore }: SeedContext): Promise<void> {
  for (const recording of RECORDINGS) {
    await publishRecording(firestore, recording);
  }
}
