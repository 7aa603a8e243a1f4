import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { PlaybackStatus } from '../../services/audioPlayer';
import type { IconGlyph } from '../Icon';

/** What a recording's main button does in each status. */
export const PLAYBACK_ACTIONS = {
  loading: { icon: Pause, labelKey: 'audio.pause' },
  playing: { icon: Pause, labelKey: 'audio.pause' },
  paused: { icon: Play, labelKey: 'audio.play' },
  ended: { icon: Play, labelKey: 'audio.replay' },
  failed: { icon: RefreshCw, labelKey: 'common.retry' },
} as const satisfies Record<PlaybackStatus, { icon: IconGlyph; labelKey: string }>;
