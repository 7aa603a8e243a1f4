import { DeviceEventEmitter } from 'react-native';
import TrackPlayer, { Event, State } from 'react-native-track-player';
import { createAudioPlayer } from './audioPlayer';

// Only the native module is replaced, so the library's own JavaScript runs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const methodNames =
    'setupPlayer updateOptions add play pause reset seekTo seekBy getPlayWhenReady setPlayWhenReady getConstants addListener removeListeners';
  const trackPlayer = Object.fromEntries(methodNames.split(' ').map((name) => [name, jest.fn()]));
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name === 'TrackPlayer' ? trackPlayer : registry.getEnforcing(name),
  };
});

const nativePlayer = jest
  .requireMock('react-native/Libraries/TurboModule/TurboModuleRegistry')
  .getEnforcing('TrackPlayer');
const track = { url: 'https://media.example/a.mp3', title: 'A', artist: 'Rahle', durationSec: 60 };

function createPlayer() {
  const player = createAudioPlayer();
  const listener = { onStatus: jest.fn(), onProgress: jest.fn() };
  player.addListener(listener);
  // iOS starts the playback service in the next tick.
  jest.runOnlyPendingTimers();
  return { player, listener };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  Object.values(Event).forEach((event) => DeviceEventEmitter.removeAllListeners(event));
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('leaves the native player alone until a track is loaded', async () => {
  await createPlayer().player.unload();

  expect(nativePlayer.setupPlayer).not.toHaveBeenCalled();
  expect(nativePlayer.reset).not.toHaveBeenCalled();
});

it('sets the native player up once', async () => {
  const { player } = createPlayer();

  await player.load(track, 0);
  await player.unload();
  await player.load(track, 0);

  expect(nativePlayer.setupPlayer).toHaveBeenCalledTimes(1);
});

it('repeats a set-up that failed', async () => {
  const { player } = createPlayer();
  nativePlayer.setupPlayer.mockRejectedValueOnce(new Error('Could not initialize service'));
  await player.load(track, 0).catch(() => undefined);

  await player.load(track, 0);

  expect(nativePlayer.setupPlayer).toHaveBeenCalledTimes(2);
});

it('uses a native player that outlived a reload', async () => {
  const { player } = createPlayer();
  nativePlayer.setupPlayer.mockRejectedValue({ code: 'player_already_initialized' });

  await player.load(track, 0);

  expect(nativePlayer.add).toHaveBeenCalledTimes(1);
});

it('loads a track paused at the given position', async () => {
  await createPlayer().player.load(track, 42);

  expect(nativePlayer.add.mock.lastCall[0]).toMatchObject([
    { url: track.url, title: 'A', duration: 60 },
  ]);
  expect(nativePlayer.seekTo).toHaveBeenCalledWith(42);
  expect(nativePlayer.play).not.toHaveBeenCalled();
});

it('seeks to 0 too, which replaces the pending seek of an earlier track', async () => {
  await createPlayer().player.load(track, 0);

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(0);
});

it('rejects when the native player refuses the track', async () => {
  nativePlayer.add.mockRejectedValue(new Error('Track is missing a required key'));

  await expect(createPlayer().player.load(track, 0)).rejects.toThrow('missing a required key');
});

it('reports the position and the duration', () => {
  const { listener } = createPlayer();

  DeviceEventEmitter.emit(Event.PlaybackProgressUpdated, { position: 12, duration: 60 });

  expect(listener.onProgress).toHaveBeenCalledWith(12, 60);
});

it.each([
  [false, ['paused']],
  [true, []],
])('reports playWhenReady %s as %j', (playWhenReady, expectedStatuses) => {
  const { listener } = createPlayer();

  DeviceEventEmitter.emit(Event.PlaybackPlayWhenReadyChanged, { playWhenReady });

  expect(listener.onStatus.mock.calls.flat()).toEqual(expectedStatuses);
});

it.each([
  [State.Buffering, ['loading']],
  [State.Playing, ['playing']],
  [State.Ended, ['ended']],
  [State.Error, ['failed']],
  [State.Ready, []],
  [State.Stopped, []],
])('reports the state "%s" as %j', (state, expectedStatuses) => {
  const { listener } = createPlayer();

  DeviceEventEmitter.emit(Event.PlaybackState, { state });

  expect(listener.onStatus.mock.calls.flat()).toEqual(expectedStatuses);
});

it.each([
  [Event.RemotePlay, {}, 'play', []],
  [Event.RemotePause, {}, 'pause', []],
  [Event.RemoteStop, {}, 'pause', []],
  [Event.RemoteSeek, { position: 30 }, 'seekTo', [30]],
  [Event.RemoteJumpForward, { interval: 15 }, 'seekBy', [15]],
  [Event.RemoteJumpBackward, { interval: 15 }, 'seekBy', [-15]],
])('obeys the lock screen’s %s', (event, payload, methodName, expectedArguments) => {
  createPlayer();

  DeviceEventEmitter.emit(event, payload);

  expect(nativePlayer[methodName].mock.calls).toEqual([expectedArguments]);
});

it('toggles playback at a headset’s play/pause button', async () => {
  createPlayer();
  nativePlayer.getPlayWhenReady.mockResolvedValue(true);

  DeviceEventEmitter.emit(Event.RemotePlayPause);
  await jest.runAllTimersAsync();

  expect(nativePlayer.setPlayWhenReady.mock.calls).toEqual([[false]]);
});

it('logs a remote command that the native player rejects', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const error = new Error('The player is not initialized. Call setupPlayer first.');
  createPlayer();
  nativePlayer.play.mockRejectedValue(error);

  DeviceEventEmitter.emit(Event.RemotePlay);
  await jest.runAllTimersAsync();

  expect(warn).toHaveBeenCalledWith(expect.any(String), error);
});

it('runs a remote command once after Android recreates the service', async () => {
  const registerService = jest.spyOn(TrackPlayer, 'registerPlaybackService');
  createPlayer();
  const runService = registerService.mock.lastCall![0]();
  await runService();

  DeviceEventEmitter.emit(Event.RemoteJumpForward, { interval: 15 });

  expect(nativePlayer.seekBy).toHaveBeenCalledTimes(1);
});
