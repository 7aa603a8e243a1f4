import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { IconGlyph } from '../../components/Icon';
import type { PrayerName } from '../../features/prayerTimes/prayerDay';

export const PRAYER_ICONS: Record<PrayerName, IconGlyph> = {
  imsak: MoonStar,
  sunrise: Sunrise,
  noon: Sun,
  afternoon: CloudSun,
  evening: Sunset,
  night: Moon,
};
