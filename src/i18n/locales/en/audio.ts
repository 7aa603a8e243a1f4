import type * as tr from '../tr/audio';

export const audio: typeof tr.audio = {
  emptyTitle: 'No recordings yet',
  emptyMessage: 'The foundation’s recordings will appear here as they are added.',
  browseBooks: 'Browse books',
  play: 'Play',
  pause: 'Pause',
  replay: 'Play from the start',
  close: 'Close the player',
  openPlayer: 'Open the player: {{title}}',
  recordLabel: '{{action}}: {{title}}, {{speaker}}, {{duration}}',
  seek: 'Position in the recording',
  seconds: '{{seconds}} s',
  skipBackward: 'Back {{seconds}} seconds',
  skipForward: 'Forward {{seconds}} seconds',
  statuses: {
    loading: 'Loading…',
    failed: 'Could not play',
  },
};

export const audioErrors: typeof tr.audioErrors = {
  playbackFailed:
    'The recording could not be played. Your connection may have dropped, or it may have been removed.',
};
