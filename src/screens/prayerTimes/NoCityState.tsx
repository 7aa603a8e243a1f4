import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useChooseCity } from '../../hooks/prayerTimes/useCity';
import { useNearestCity } from '../../hooks/prayerTimes/useNearestCity';
import { useErrorMessage } from '../../hooks/useErrorMessage';

export function NoCityState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const chooseCity = useChooseCity();
  const nearestCity = useNearestCity();

  function locateCity(): void {
    nearestCity.mutate(undefined, {
      onSuccess: chooseCity,
      onError: (error) => navigation.navigate('CityPicker', { notice: getErrorMessage(error) }),
    });
  }

  return (
    <Column justify="center" gap="sm" style={styles.container}>
      <View>
        <EmptyState
          icon={MapPin}
          title={t('prayerTimes.noCityTitle')}
          message={t('prayerTimes.noCityMessage')}
        />
      </View>
      <Button
        icon={LocateFixed}
        label={t('prayerTimes.useMyLocation')}
        isLoading={nearestCity.isPending}
        onPress={locateCity}
      />
      <Button
        variant="secondary"
        label={t('prayerTimes.chooseCity')}
        onPress={() => navigation.navigate('CityPicker')}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {t('prayerTimes.locationNote')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
