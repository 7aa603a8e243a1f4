export const SKIP_INTERVAL_SEC = 15;

export interface AudioTrack {
  url: string;
  /** The lock screen shows these. */
  title: string;
  artist: string;
  durationSec: number;
}

export type PlaybackStatus = 'loading' | 'playing' | 'paused' | 'ended' | 'failed';

export interface PlayerListener {
  onStatus: (status: PlaybackStatus) => void;
  /** `durationSec` is 0 while it is unknown. */
  onProgress: (positionSec: number, durationSec: number) => void;
}

/** Holds one track at a time. Its commands must not overlap: await each before the next. */
export interface AudioPlayer {
  /** Loads a track, paused at `positionSec`, into the empty player. */
  load(track: AudioTrack, positionSec: number): Promise<void>;
  play(): Promise<void>;
  pause(): Promise<void>;
  seekTo(positionSec: number): Promise<void>;
  /** Silences and empties the player, and removes it from the lock screen. */
  unload(): Promise<void>;
  /** Reports changes from the lock screen and from interruptions too. */
  addListener(listener: PlayerListener): void;
}
