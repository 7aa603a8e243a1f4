import type { AudioRecord } from '../features/audio/audioRecord';
import type { AudioPlayer, PlayerListener } from './audioPlayer';
import type { MediaStore } from './mediaStore';
import { LOADING_TIMEOUT_MS, PlaybackController } from './playbackController';

const UNLOAD_DURATION_MS = 300;

function createRecord(id: string): AudioRecord {
  return {
    id,
    title: id,
    speaker: 'Rahle',
    durationSec: 60,
    fileKey: id,
    active: true,
    createdAt: 0,
    updatedAt: 0,
  };
}

const [recordA, recordB, recordC] = [createRecord('A'), createRecord('B'), createRecord('C')];

function delay(durationMs: number) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Like Android's player, it keeps its track for a while after `unload` is called. */
class FakeAudioPlayer implements AudioPlayer {
  /** Each start of sound, as `url@positionSec`. */
  readonly sounded: string[] = [];
  listener!: PlayerListener;
  url: string | null = null;
  positionSec = 0;

  async load({ url }: { url: string }, positionSec: number) {
    Object.assign(this, { url, positionSec });
  }
  async play() {
    this.sounded.push(`${this.url}@${this.positionSec}`);
    this.listener.onStatus('playing');
  }
  async pause() {
    this.listener.onStatus('paused');
  }
  async seekTo(positionSec: number) {
    this.positionSec = positionSec;
  }
  async unload() {
    await delay(UNLOAD_DURATION_MS);
    this.url = null;
  }
  addListener(listener: PlayerListener) {
    this.listener = listener;
  }
}

function createController(urlDelaysMs: Record<string, number> = {}) {
  const player = new FakeAudioPlayer();
  const getUrl = jest.fn((fileKey: string) => delay(urlDelaysMs[fileKey] ?? 0).then(() => fileKey));
  const controller = new PlaybackController(player, { getUrl } as unknown as MediaStore);
  async function tap(...records: AudioRecord[]) {
    records.forEach((record) => controller.toggle(record));
    await jest.advanceTimersByTimeAsync(5000);
  }
  return { controller, player, getUrl, tap, getPlayback: () => controller.store.getState() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('switching recordings', () => {
  it('plays only C after taps on A, B and C, with A’s URL resolving last', async () => {
    const { player, tap } = createController({ A: 3000, B: 1000, C: 2000 });

    await tap(recordA, recordB, recordC);

    expect(player.sounded).toEqual(['C@0']);
    expect(player.url).toBe('C');
  });

  it('never sounds A again after pausing A and tapping B', async () => {
    const { player, tap } = createController({ B: 2000 });
    await tap(recordA);
    await tap(recordA);
    player.sounded.length = 0;

    await tap(recordB);

    expect(player.sounded).toEqual(['B@0']);
  });

  it('stops A without waiting for B’s URL', async () => {
    const { player, tap } = createController({ B: 10_000 });
    await tap(recordA);

    await tap(recordB);

    expect(player.url).toBeNull();
  });

  it('ignores A’s late events while B loads', async () => {
    const { controller, player, tap, getPlayback } = createController();
    await tap(recordA);

    controller.toggle(recordB);
    player.listener.onProgress(59, 60);
    player.listener.onStatus('ended');

    expect(getPlayback()).toMatchObject({ record: recordB, status: 'loading', positionSec: 0 });
  });
});

describe('the end of a recording', () => {
  it('starts nothing', async () => {
    const { player, tap } = createController();
    await tap(recordA);

    player.listener.onStatus('ended');
    await jest.runAllTimersAsync();

    expect(player.sounded).toEqual(['A@0']);
  });

  it('restarts a finished recording from 0:00', async () => {
    const { player, tap } = createController();
    await tap(recordA);
    player.positionSec = 60;
    player.listener.onStatus('ended');

    await tap(recordA);

    expect(player.sounded).toEqual(['A@0', 'A@0']);
  });

  it('resumes from a position chosen after the end', async () => {
    const { controller, player, tap } = createController();
    await tap(recordA);
    player.listener.onStatus('ended');

    controller.seekTo(45);
    await tap(recordA);

    expect(player.sounded.at(-1)).toBe('A@45');
  });
});

describe('while a recording loads', () => {
  it('stays silent if paused', async () => {
    const { player, tap } = createController();

    await tap(recordA, recordA);

    expect(player.sounded).toEqual([]);
  });

  it('stays silent if closed', async () => {
    const { controller, player } = createController();

    controller.toggle(recordA);
    controller.close();
    await jest.runAllTimersAsync();

    expect(player.sounded).toEqual([]);
  });
});

describe('seeking', () => {
  it.each([
    [-5, { positionSec: 0, status: 'playing' }],
    [75, { positionSec: 60, status: 'ended' }],
  ])('to %i s stays within the recording', async (targetSec, expected) => {
    const { controller, tap, getPlayback } = createController();
    await tap(recordA);

    controller.seekTo(targetSec);

    expect(getPlayback()).toMatchObject(expected);
  });

  it('leaves a paused recording paused while it buffers', async () => {
    const { controller, player, tap, getPlayback } = createController();
    await tap(recordA);
    await tap(recordA);

    controller.seekTo(30);
    player.listener.onStatus('loading');

    expect(getPlayback()?.status).toBe('paused');
  });
});

describe('failures', () => {
  it('reports a URL that cannot be resolved', async () => {
    const { getUrl, tap, getPlayback } = createController();
    getUrl.mockRejectedValue(new Error('not found'));

    await tap(recordA);

    expect(getPlayback()?.status).toBe('failed');
  });

  it('gives up on a stream that stalls', async () => {
    const { player, tap, getPlayback } = createController();
    await tap(recordA);

    player.listener.onStatus('loading');
    await jest.advanceTimersByTimeAsync(LOADING_TIMEOUT_MS);

    expect(getPlayback()?.status).toBe('failed');
  });

  it('retries from where the connection was lost', async () => {
    const { player, tap } = createController();
    await tap(recordA);
    player.listener.onProgress(42, 60);
    player.listener.onStatus('failed');

    await tap(recordA);

    expect(player.sounded.at(-1)).toBe('A@42');
  });
});
