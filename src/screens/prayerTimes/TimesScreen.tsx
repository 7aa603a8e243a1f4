import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCity } from '../../hooks/prayerTimes/useCity';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/layout';
import { NoCityState } from './NoCityState';
import { TimesHeader } from './TimesHeader';
import { TodayTimes } from './TodayTimes';

export function TimesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const city = useCity();
  return (
    <Screen header={<TimesHeader city={city} />}>
      {city ? <TodayTimes /> : <NoCityState />}
      <Touchable onPress={() => navigation.navigate('HolyDays')} style={styles.link}>
        <Text variant="bodyStrong" color="brandText">
          {t('holyDays.title')}
        </Text>
        <Icon glyph={ChevronRight} size={20} />
      </Touchable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
  },
});
