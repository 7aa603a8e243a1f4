import { useStore } from 'zustand';
import type { AudioPlayer } from '../../services/audioPlayer';
import { PlaybackController, type Playback } from '../../services/playbackController';
import { useServices } from '../useServices';

// A player must have one controller, however many components use it.
const controllers = new WeakMap<AudioPlayer, PlaybackController>();

export function usePlaybackController(): PlaybackController {
  const { audioPlayer, mediaStore } = useServices();
  const controller =
    controllers.get(audioPlayer) ?? new PlaybackController(audioPlayer, mediaStore);
  controllers.set(audioPlayer, controller);
  return controller;
}

/** Select no more than is drawn: the position changes every second. */
export function usePlayback<Value>(select: (playback: Playback | null) => Value): Value {
  return useStore(usePlaybackController().store, select);
}
