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

function waitForDuration(durationMs: number) {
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
    await waitForDuration(UNLOAD_DURATION_MS);
    this.url = null;
  }
  addListener(listener: PlayerListener) {
    this.listener = listener;
  }
}

function createController(urlDelaysMs: Record<string, number> = {}) {
  const player = new FakeAudioPlayer();
  const getUrl = jest.fn((fileKey: string) =>
    waitForDuration(urlDelaysMs[fileKey] ?? 0).then(() => fileKey),
  );
  const controller = new PlaybackController(player, { getUrl } as unknown as MediaStore);
  async function toggleRecords(...records: AudioRecord[]) {
    records.forEach((record) => controller.toggle(record));
    await jest.advanceTimersByTimeAsync(5000);
  }
  return {
    controller,
    player,
    getUrl,
    toggleRecords,
    getPlayback: () => controller.store.getState(),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('switching recordings', () => {
  it('plays only C after taps on A, B and C, with A’s URL resolving last', async () => {
    const { player, toggleRecords } = createController({ A: 3000, B: 1000, C: 2000 });

    await toggleRecords(recordA, recordB, recordC);

    expect(player.sounded).toEqual(['C@0']);
    expect(player.url).toBe('C');
  });

  it('never sounds A again after pausing A and tapping B', async () => {
    const { player, toggleRecords } = createController({ B: 2000 });
    await toggleRecords(recordA);
    await toggleRecords(recordA);
    player.sounded.length = 0;

    await toggleRecords(recordB);

    expect(player.sounded).toEqual(['B@0']);
  });

  it('stops A without waiting for B’s URL', async () => {
    const { player, toggleRecords } = createController({ B: 10_000 });
    await toggleRecords(recordA);

    await toggleRecords(recordB);

    expect(player.url).toBeNull();
  });

  it('ignores A’s late events while B loads', async () => {
    const { controller, player, toggleRecords, getPlayback } = createController();
    await toggleRecords(recordA);

    controller.toggle(recordB);
    player.listener.onProgress(59, 60);
    player.listener.onStatus('ended');

    expect(getPlayback()).toMatchObject({ record: recordB, status: 'loading', positionSec: 0 });
  });
});

describe('the end of a recording', () => {
  it('starts nothing', async () => {
    const { player, toggleRecords } = createController();
    await toggleRecords(recordA);

    player.listener.onStatus('ended');
    await jest.runAllTimersAsync();

    expect(player.sounded).toEqual(['A@0']);
  });

  it('restarts a finished recording from 0:00', async () => {
    const { player, toggleRecords } = createController();
    await toggleRecords(recordA);
    player.positionSec = 60;
    player.listener.onStatus('ended');

    await toggleRecords(recordA);

    expect(player.sounded).toEqual(['A@0', 'A@0']);
  });

  it('resumes from a position chosen after the end', async () => {
    const { controller, player, toggleRecords } = createController();
    await toggleRecords(recordA);
    player.listener.onStatus('ended');

    controller.seekTo(45);
    await toggleRecords(recordA);

    expect(player.sounded.at(-1)).toBe('A@45');
  });
});

describe('while a recording loads', () => {
  it('stays silent if paused', async () => {
    const { player, toggleRecords } = createController();

    await toggleRecords(recordA, recordA);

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
    const { controller, toggleRecords, getPlayback } = createController();
    await toggleRecords(recordA);

    controller.seekTo(targetSec);

    expect(getPlayback()).toMatchObject(expected);
  });

  it('leaves a paused recording paused while it buffers', async () => {
    const { controller, player, toggleRecords, getPlayback } = createController();
    await toggleRecords(recordA);
    await toggleRecords(recordA);

    controller.seekTo(30);
    player.listener.onStatus('loading');

    expect(getPlayback()?.status).toBe('paused');
  });
});

describe('failures', () => {
  it('reports a URL that cannot be resolved', async () => {
    const { getUrl, toggleRecords, getPlayback } = createController();
    getUrl.mockRejectedValue(new Error('not found'));

    await toggleRecords(recordA);

    expect(getPlayback()?.status).toBe('failed');
  });

  it('gives up on a stream that stalls', async () => {
    const { player, toggleRecords, getPlayback } = createController();
    await toggleRecords(recordA);

    player.listener.onStatus('loading');
    await jest.advanceTimersByTimeAsync(LOADING_TIMEOUT_MS);

    expect(getPlayback()?.status).toBe('failed');
  });

  it('retries from where the connection was lost', async () => {
    const { player, toggleRecords } = createController();
    await toggleRecords(recordA);
    player.listener.onProgress(42, 60);
    player.listener.onStatus('failed');

    await toggleRecords(recordA);

    expect(player.sounded.at(-1)).toBe('A@42');
  });
});
