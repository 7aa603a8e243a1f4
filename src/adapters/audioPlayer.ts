import type { EmitterSubscription } from 'react-native';
import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  IOSCategoryMode,
  State,
} from 'react-native-track-player';
import { SKIP_INTERVAL_SEC, type AudioPlayer, type PlaybackStatus } from '../services/audioPlayer';

const STATUS_BY_STATE: Partial<Record<State, PlaybackStatus>> = {
  [State.Loading]: 'loading',
  [State.Buffering]: 'loading',
  [State.Playing]: 'playing',
  [State.Paused]: 'paused',
  [State.Ended]: 'ended',
  [State.Error]: 'failed',
};

async function togglePlayback(): Promise<void> {
  await TrackPlayer.setPlayWhenReady(!(await TrackPlayer.getPlayWhenReady()));
}

function runRemoteCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => console.warn('a remote playback command failed', error));
}

/** The lock screen and headset buttons only send events; without these handlers they do nothing. */
function addRemoteListeners(): EmitterSubscription[] {
  return [
    TrackPlayer.addEventListener(Event.RemotePlay, () => runRemoteCommand(TrackPlayer.play)),
    TrackPlayer.addEventListener(Event.RemotePause, () => runRemoteCommand(TrackPlayer.pause)),
    TrackPlayer.addEventListener(Event.RemoteStop, () => runRemoteCommand(TrackPlayer.pause)),
    TrackPlayer.addEventListener(Event.RemotePlayPause, () => runRemoteCommand(togglePlayback)),
    TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
      runRemoteCommand(() => TrackPlayer.seekTo(position)),
    ),
    TrackPlayer.addEventListener(Event.RemoteJumpForward, () =>
      runRemoteCommand(() => TrackPlayer.seekBy(SKIP_INTERVAL_SEC)),
    ),
    TrackPlayer.addEventListener(Event.RemoteJumpBackward, () =>
      runRemoteCommand(() => TrackPlayer.seekBy(-SKIP_INTERVAL_SEC)),
    ),
  ];
}

function registerPlaybackService(): void {
  let subscriptions: EmitterSubscription[] = [];
  // Android runs this once per service instance, and can recreate the service in one process.
  TrackPlayer.registerPlaybackService(() => async () => {
    subscriptions.forEach((subscription) => subscription.remove());
    subscriptions = addRemoteListeners();
  });
}

async function setUpPlayer(): Promise<void> {
  try {
    await TrackPlayer.setupPlayer({
      // Speech pauses for a call or a navigation prompt, where music would play on quietly.
      autoHandleInterruptions: true,
      iosCategoryMode: IOSCategoryMode.SpokenAudio,
      androidAudioContentType: AndroidAudioContentType.Speech,
    });
  } catch (error) {
    // The native player outlives a reload of the JavaScript bundle.
    if ((error as { code?: string }).code !== 'player_already_initialized') {
      throw error;
    }
  }
  const capabilities = [
    Capability.Play,
    Capability.Pause,
    Capability.SeekTo,
    Capability.JumpBackward,
    Capability.JumpForward,
  ];
  await TrackPlayer.updateOptions({
    capabilities,
    notificationCapabilities: capabilities,
    forwardJumpInterval: SKIP_INTERVAL_SEC,
    backwardJumpInterval: SKIP_INTERVAL_SEC,
    progressUpdateEventInterval: 1,
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
  });
}

export function createAudioPlayer(): AudioPlayer {
  registerPlaybackService();
  // Set-up starts an Android service and claims the iOS audio session, so it waits for a track.
  let isSetUp = false;

  return {
    async load({ url, title, artist, durationSec }, positionSec) {
      if (!isSetUp) {
        await setUpPlayer();
        isSetUp = true;
      }
      await TrackPlayer.add({ url, title, artist, duration: durationSec });
      // Also for 0: iOS keeps the pending seek of a track that never loaded, and applies it here.
      await TrackPlayer.seekTo(positionSec);
    },
    play: () => TrackPlayer.play(),
    pause: () => TrackPlayer.pause(),
    seekTo: (positionSec) => TrackPlayer.seekTo(positionSec),
    async unload() {
      if (isSetUp) {
        await TrackPlayer.reset();
      }
    },
    addListener({ onStatus, onProgress }) {
      TrackPlayer.addEventListener(Event.PlaybackState, ({ state }) => {
        const status = STATUS_BY_STATE[state];
        if (status) {
          onStatus(status);
        }
      });
      // A pause from the lock screen during buffering changes no state until the buffer fills.
      TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, ({ playWhenReady }) => {
        if (!playWhenReady) {
          onStatus('paused');
        }
      });
      TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({ position, duration }) =>
        onProgress(position, duration),
      );
    },
  };
}
