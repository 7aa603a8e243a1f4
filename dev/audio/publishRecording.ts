import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { AudioRecord } from '../../src/features/audio/audioRecord';
import { writeMediaFile } from '../media/mediaFiles';
import { synthesizeWav } from './synthesizeWav';

export interface SampleRecording extends Pick<AudioRecord, 'id' | 'title' | 'durationSec'> {
  semitones?: number[];
  /** Points the record at another key than that of its file, `<id>.wav`. */
  fileKey?: string;
}

/** Synthesises a recording, uploads it and adds it to the list. */
export async function publishRecording(
  firestore: Firestore,
  { id, semitones = [0, 4, 7], ...fields }: SampleRecording,
): Promise<void> {
  await writeMediaFile(`${id}.wav`, synthesizeWav(semitones, fields.durationSec));
  await firestore.doc(`audioRecords/${id}`).set({
    speaker: 'Rahle',
    fileKey: `${id}.wav`,
    active: true,
    createdAt: Timestamp.now(),
    updatedAt: Timestamp.now(),
    ...fields,
  });
}
