import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Countdown } from '../../components/prayerTimes/Countdown';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { PrayerName } from '../../features/prayerTimes/prayerDay';
import type { PrayerTime } from '../../features/prayerTimes/prayerSchedule';
import { toRamadanDay, type RamadanDay } from '../../features/prayerTimes/ramadan';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/layout';
import { ShareCardSheet } from './ShareCardSheet';

// Before these, the fast has begun and the main countdown is not yet the one to iftar.
const DAYTIME_PRAYERS: PrayerName[] = ['sunrise', 'noon', 'afternoon'];

function FastTime({ label, time }: { label: string; time: string }): ReactElement {
  return (
    <Column accessible isFlexible>
      <Text variant="caption" color="accent">
        {label}
      </Text>
      <Text variant="largeTitle" maxFontSizeMultiplier={1.2}>
        {time}
      </Text>
    </Column>
  );
}

interface RamadanCardProps {
  today: RamadanDay;
  nextPrayer: PrayerTime | undefined;
}

export function RamadanCard({ today, nextPrayer }: RamadanCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [isSharing, setIsSharing] = useState(false);
  // After the night time, it is tomorrow's imsak that people need.
  const tomorrow = nextPrayer && nextPrayer.day.date > today.date && toRamadanDay(nextPrayer.day);
  const day = tomorrow || today;
  const title = t('prayerTimes.ramadan.day', { day: day.dayNumber });
  const buttonStyle = [styles.button, { backgroundColor: colors.cardBackground }];

  return (
    <Card background="accentTint">
      <Text role="heading" variant="heading" color="accent">
        {tomorrow ? `${t('prayerTimes.tomorrow')} · ${title}` : title}
      </Text>
      <Row gap="sm">
        <FastTime label={t('prayerTimes.names.imsak')} time={day.times.imsak} />
        <FastTime label={t('prayerTimes.ramadan.iftar')} time={day.times.evening} />
      </Row>
      {nextPrayer && DAYTIME_PRAYERS.includes(nextPrayer.name) && (
        <Row accessible isWrapping style={styles.countdown}>
          <Text variant="caption" color="accent">
            {t('prayerTimes.until.iftar')}
          </Text>
          <Countdown instant={today.instants.evening} variant="figure" color="accent" />
        </Row>
      )}
      <Row gap="sm" isWrapping style={styles.buttons}>
        <Button
          variant="secondary"
          isCompact
          icon={CalendarRange}
          label={t('prayerTimes.ramadan.openImsakiye')}
          onPress={() => navigation.navigate('Imsakiye')}
          style={buttonStyle}
        />
        <Button
          variant="secondary"
          isCompact
          icon={Share2}
          label={t('prayerTimes.ramadan.shareCard')}
          onPress={() => setIsSharing(true)}
          style={buttonStyle}
        />
      </Row>
      <ShareCardSheet day={isSharing ? day : null} onClose={() => setIsSharing(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  countdown: { columnGap: spacing.sm },
  buttons: { marginTop: spacing.xs },
  button: { flexGrow: 1 },
});
