import { createStore } from 'zustand';
import type { AudioRecord } from '../features/audio/audioRecord';
import type { AudioPlayer, PlaybackStatus } from './audioPlayer';
import type { MediaStore } from './mediaStore';

export const LOADING_TIMEOUT_MS = 20_000;

export interface Playback {
  record: AudioRecord;
  status: PlaybackStatus;
  positionSec: number;
  /** The record's stated duration, until the file reports its own. */
  durationSec: number;
}

function isActive(status: PlaybackStatus): boolean {
  return status === 'playing' || status === 'loading';
}

/** Plays one recording at a time, whatever the order in which taps and URLs arrive. */
export class PlaybackController {
  /** Null while no recording is open. */
  readonly store = createStore<Playback | null>(() => null);

  /** Changes at each unload, which abandons every earlier load and command. */
  private generation = 0;
  private isLoaded = false;
  private commandQueue = Promise.resolve();
  private loadingTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly player: AudioPlayer,
    private readonly mediaStore: MediaStore,
  ) {
    // Until a load completes, events are about the previous recording.
    player.addListener({
      onStatus: (status) => this.isLoaded && this.handleStatus(status),
      onProgress: (positionSec, durationSec) =>
        this.isLoaded && this.update({ positionSec, ...(durationSec > 0 && { durationSec }) }),
    });
  }

  /** Starts `record` in place of any other, or pauses or resumes it if it is the open one. */
  toggle(record: AudioRecord): void {
    const playback = this.store.getState();
    if (playback?.record.id !== record.id) {
      this.start(record, 0);
    } else if (isActive(playback.status)) {
      this.pause();
    } else if (this.isLoaded) {
      this.setStatus('playing');
      this.enqueue(() => this.player.play());
    } else {
      this.start(record, playback.status === 'ended' ? 0 : playback.positionSec);
    }
  }

  seekTo(targetSec: number): void {
    const playback = this.store.getState();
    if (!playback) {
      return;
    }
    const positionSec = Math.max(0, Math.min(targetSec, playback.durationSec));
    this.update({ positionSec });
    if (positionSec === playback.durationSec) {
      this.unload('ended');
    } else if (this.isLoaded) {
      this.enqueue(() => this.player.seekTo(positionSec));
    } else if (playback.status === 'loading') {
      this.start(playback.record, positionSec);
    } else if (playback.status === 'ended') {
      this.setStatus('paused');
    }
  }

  close(): void {
    this.unload('paused');
    this.store.setState(null, true);
  }

  private start(record: AudioRecord, positionSec: number): void {
    const { title, speaker: artist, durationSec } = record;
    this.store.setState({ record, status: 'loading', positionSec, durationSec }, true);
    this.unload('loading');

    // The URL is awaited outside the queue, where a slow one would hold up later taps.
    const { generation } = this;
    this.mediaStore.getUrl(record.fileKey).then(
      (url) => {
        this.enqueue(
          () => this.player.load({ url, title, artist, durationSec }, positionSec),
          generation,
        );
        this.enqueue(() => {
          this.isLoaded = true;
          return this.player.play();
        }, generation);
      },
      () => this.fail(generation),
    );
  }

  private pause(): void {
    if (this.isLoaded) {
      this.setStatus('paused');
      this.enqueue(() => this.player.pause());
    } else {
      this.unload('paused');
    }
  }

  private unload(status: PlaybackStatus): void {
    this.generation += 1;
    this.isLoaded = false;
    this.setStatus(status);
    // A player that cannot unload fails the next load, which is reported.
    this.enqueue(() => this.player.unload().catch(() => undefined));
  }

  private fail(generation: number): void {
    if (generation === this.generation) {
      this.unload('failed');
    }
  }

  private enqueue(command: () => Promise<void>, generation = this.generation): void {
    this.commandQueue = this.commandQueue
      .then(() => (generation === this.generation ? command() : undefined))
      .catch(() => this.fail(generation));
  }

  private handleStatus(status: PlaybackStatus): void {
    const playback = this.store.getState();
    if (status === 'ended') {
      this.update({ positionSec: playback?.durationSec });
    }
    if (status === 'ended' || status === 'failed') {
      this.unload(status);
    } else if (status !== 'loading' || playback?.status === 'playing') {
      // A paused player buffers after a seek too, but stays paused.
      this.setStatus(status);
    }
  }

  private setStatus(status: PlaybackStatus): void {
    clearTimeout(this.loadingTimer);
    if (status === 'loading') {
      this.loadingTimer = setTimeout(() => this.unload('failed'), LOADING_TIMEOUT_MS);
    }
    this.update({ status });
  }

  private update(changes: Partial<Playback>): void {
    this.store.setState((playback) => playback && { ...playback, ...changes }, true);
  }
}
