import type { AudioPlayer, PlaybackStatus } from '../../../src/services/audioPlayer';

const STATUS_BY_EVENT: Record<string, PlaybackStatus> = {
  waiting: 'loading',
  playing: 'playing',
  pause: 'paused',
  ended: 'ended',
  error: 'failed',
};

/** Plays through one `<audio>` element. It is in the document, where tests can observe it. */
export function createBrowserAudioPlayer(): AudioPlayer {
  const audio = document.body.appendChild(new Audio());
  return {
    async load({ url }, positionSec) {
      audio.src = url;
      audio.currentTime = positionSec;
    },
    async play() {
      // Its promise stays pending while the file stalls; the events report the outcome.
      audio.play().catch(() => undefined);
    },
    pause: async () => audio.pause(),
    async seekTo(positionSec) {
      audio.currentTime = positionSec;
    },
    async unload() {
      audio.removeAttribute('src');
      audio.load();
    },
    addListener({ onStatus, onProgress }) {
      for (const [eventName, status] of Object.entries(STATUS_BY_EVENT)) {
        audio.addEventListener(eventName, () => onStatus(status));
      }
      audio.addEventListener('timeupdate', () => {
        if (audio.duration > 0) {
          onProgress(audio.currentTime, audio.duration);
        }
      });
    },
  };
}
