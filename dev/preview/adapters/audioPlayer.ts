// Owner: library
import type { AudioPlayer } from '../../../src/services/audioPlayer';

export function createBrowserAudioPlayer(): AudioPlayer {
  return {};
}
