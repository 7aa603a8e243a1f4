import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isConnectionError } from '../../features/common/appError';
import { getCountdownLabelKey } from '../../features/prayerTimes/ramadan';
import { useCity } from '../../hooks/prayerTimes/useCity';
import { useNextPrayer } from '../../hooks/prayerTimes/useNextPrayer';
import { usePrayerDaysRefresh } from '../../hooks/prayerTimes/usePrayerDaysRefresh';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useLanguage } from '../../hooks/useLanguage';
import { radii, spacing } from '../../theme/layout';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Countdown } from './Countdown';

const CARD_HEIGHT = 112;

interface MessageCardProps {
  title: string;
  message: string;
  onPress: () => void;
}

function MessageCard({ title, message, onPress }: MessageCardProps): ReactElement {
  return (
    <Card background="brand" onPress={onPress} style={styles.card}>
      <Row gap="md">
        <Column isFlexible gap="xs">
          <Text variant="title" color="textOnBrand">
            {title}
          </Text>
          <Text variant="caption" color="secondaryTextOnBrand">
            {message}
          </Text>
        </Column>
        <Icon glyph={ChevronRight} color="textOnBrand" />
      </Row>
    </Card>
  );
}

export function NextPrayerCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const isNarrowScreen = useIsNarrowScreen();
  const city = useCity();
  const nextPrayer = useNextPrayer();
  const { error } = usePrayerDaysRefresh();
  const openTimes = (): void => navigation.navigate('Tabs', { screen: 'Times' });

  if (!city) {
    return (
      <MessageCard
        title={t('prayerTimes.noCityTitle')}
        message={t('prayerTimes.noCityMessage')}
        onPress={() => navigation.navigate('CityPicker')}
      />
    );
  }
  if (!nextPrayer) {
    return error ? (
      <MessageCard
        title={t(isConnectionError(error) ? 'prayerTimes.unavailableOffline' : 'common.loadFailed')}
        message={getErrorMessage(error)}
        onPress={openTimes}
      />
    ) : (
      <SkeletonGroup>
        <Skeleton height={CARD_HEIGHT} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  const time = nextPrayer.day.times[nextPrayer.name];
  return (
    <Card background="brand" onPress={openTimes} style={styles.card}>
      <Row justify="space-between" isWrapping style={styles.line}>
        <Text variant="caption" color="secondaryTextOnBrand">
          {t(getCountdownLabelKey(nextPrayer))}
        </Text>
        <Row gap="xs" style={styles.shrinking}>
          <Icon glyph={MapPin} color="secondaryTextOnBrand" size={15} />
          <Text variant="caption" color="secondaryTextOnBrand" style={styles.shrinking}>
            {city.name[language]}
          </Text>
        </Row>
      </Row>
      <Row align="baseline" justify="space-between" isWrapping style={styles.line}>
        <Countdown instant={nextPrayer.instant} />
        {/* On a narrow screen the time wraps below the countdown, where it needs a label. */}
        <Text variant={isNarrowScreen ? 'bodyStrong' : 'figure'} color="textOnBrand">
          {isNarrowScreen ? t('prayerTimes.atTime', { time }) : time}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_HEIGHT, justifyContent: 'center', gap: 0 },
  line: { columnGap: spacing.sm },
  shrinking: { flexShrink: 1 },
});
