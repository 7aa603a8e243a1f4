import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/ScreenHeader';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { City } from '../../features/prayerTimes/city';
import { useTodayLabel } from '../../hooks/prayerTimes/useTodayLabel';
import { useLanguage } from '../../hooks/useLanguage';

// A longer name, such as Kahramanmaraş, would break within the word on a small phone.
const MAX_LARGE_NAME_LENGTH = 10;

export function TimesHeader({ city }: { city: City | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const todayLabel = useTodayLabel();

  if (!city) {
    return <TabHeader title={t('common.tabs.Times')} caption={todayLabel} />;
  }
  const cityName = city.name[language];
  return (
    <Row gap="sm">
      <Touchable
        aria-label={t('prayerTimes.changeCity', { date: todayLabel, city: cityName })}
        onPress={() => navigation.navigate('CityPicker')}
        style={styles.cityButton}
      >
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {todayLabel}
        </Text>
        <Row gap="xs">
          <Text
            variant="largeTitle"
            color="brandText"
            numberOfLines={2}
            maxFontSizeMultiplier={1}
            style={[styles.cityName, cityName.length > MAX_LARGE_NAME_LENGTH && styles.longName]}
          >
            {cityName}
          </Text>
          <Icon glyph={ChevronDown} size={24} />
        </Row>
      </Touchable>
      <IconButton
        icon={CalendarDays}
        label={t('prayerTimes.table.title')}
        onPress={() => navigation.navigate('PrayerMonth')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  cityButton: { flex: 1 },
  cityName: { flexShrink: 1 },
  longName: { fontSize: 24, lineHeight: 32 },
});
