import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { List } from '../../components/List';
import { OptionRow } from '../../components/ListRow';
import { NoResultsState } from '../../components/NoResultsState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { describeCityLocation, type City } from '../../features/prayerTimes/city';
import { useChooseCity, useCity } from '../../hooks/prayerTimes/useCity';
import { useCitySearch } from '../../hooks/prayerTimes/useCitySearch';
import { useNearestCity } from '../../hooks/prayerTimes/useNearestCity';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { radii, spacing } from '../../theme/layout';

export function CityPickerScreen({ route, navigation }: ScreenProps<'CityPicker'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const currentCity = useCity();
  const chooseCity = useChooseCity();
  const nearestCity = useNearestCity();
  const [text, setText] = useState('');
  const cities = useCitySearch(text);
  const isSearching = text.trim() !== '';
  const notice = nearestCity.error ? getErrorMessage(nearestCity.error) : route.params?.notice;

  function selectCity(city: City): void {
    navigation.goBack();
    chooseCity(city);
  }

  function renderCity(city: City, hasLocation: boolean): ReactElement {
    const isSelected = city.id === currentCity?.id;
    return (
      <Card hasRows background={isSelected ? 'brandTint' : 'cardBackground'} style={styles.row}>
        <OptionRow
          title={city.name[language]}
          subtitle={hasLocation ? describeCityLocation(city, language) : undefined}
          isSelected={isSelected}
          onPress={() => selectCity(city)}
        />
      </Card>
    );
  }

  const browsingHeader = (
    <>
      {notice && <Banner message={notice} />}
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('prayerTimes.useMyLocation')}
        isLoading={nearestCity.isPending}
        onPress={() => nearestCity.mutate(undefined, { onSuccess: selectCity })}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {t('prayerTimes.locationNote')}
      </Text>
      {currentCity && (
        <>
          <SectionTitle title={t('prayerTimes.cityPicker.currentCity')} />
          {renderCity(currentCity, true)}
        </>
      )}
      <SectionTitle title={t('prayerTimes.cityPicker.provinces')} />
    </>
  );
  const footnote = (
    <Text variant="caption" color="secondaryText" align="center" style={styles.footnote}>
      {t(
        cities.error ? 'prayerTimes.cityPicker.searchUnavailable' : 'prayerTimes.cityPicker.credit',
      )}
    </Text>
  );

  return (
    <Screen
      hasList
      header={
        <>
          <ScreenHeader title={t('prayerTimes.cityPicker.title')} />
          <SearchField
            label={t('prayerTimes.cityPicker.search')}
            value={text}
            onChangeText={setText}
          />
        </>
      }
    >
      <List
        query={cities}
        scrollResetKey={text}
        gap="xs"
        header={isSearching ? null : browsingHeader}
        skeleton={<Skeleton height={68} radius={radii.field} />}
        renderItem={(city) => (
          <>
            {renderCity(city, isSearching)}
            {city === cities.data?.at(-1) && footnote}
          </>
        )}
        emptyState={<NoResultsState onClear={() => setText('')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0, borderRadius: radii.field },
  footnote: { marginTop: spacing.lg },
});
