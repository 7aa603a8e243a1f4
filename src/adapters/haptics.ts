import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/device';

export const haptics: Haptics = {
  playConfirmation: () => trigger('impactLight'),
};
