// Owner: library
import type { AudioPlayer } from '../services/audioPlayer';

export function createAudioPlayer(): AudioPlayer {
  return {};
}
