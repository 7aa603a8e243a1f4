import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Countdown } from '../../components/prayerTimes/Countdown';
import { QueryBanner } from '../../components/QueryView';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { isConnectionError } from '../../features/common/appError';
import { PRAYER_NAMES } from '../../features/prayerTimes/prayerDay';
import { getCountdownLabelKey, toRamadanDay } from '../../features/prayerTimes/ramadan';
import { useCurrentDay } from '../../hooks/prayerTimes/useCurrentDay';
import { useNextPrayer } from '../../hooks/prayerTimes/useNextPrayer';
import {
  usePrayerDaysRefresh,
  type RefreshState,
} from '../../hooks/prayerTimes/usePrayerDaysRefresh';
import { radii } from '../../theme/layout';
import { DayBar } from './DayBar';
import { PrayerList } from './PrayerList';
import { RamadanCard } from './RamadanCard';

function MissingTimes({ error, refetch }: RefreshState): ReactElement {
  const { t } = useTranslation();
  if (!error) {
    return (
      <SkeletonGroup>
        <Skeleton height={172} radius={radii.card} />
        <Card>
          {PRAYER_NAMES.map((name) => (
            <Row key={name} justify="space-between" style={styles.skeletonRow}>
              <Skeleton width="35%" height={20} />
              <Skeleton width="18%" height={20} />
            </Row>
          ))}
        </Card>
      </SkeletonGroup>
    );
  }
  return isConnectionError(error) ? (
    <EmptyState
      icon={WifiOff}
      title={t('prayerTimes.unavailableOffline')}
      message={t('prayerTimes.unavailableMessage')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  ) : (
    <ErrorState error={error} onRetry={refetch} />
  );
}

export function TodayTimes(): ReactElement {
  const { t } = useTranslation();
  const currentDay = useCurrentDay();
  const nextPrayer = useNextPrayer();
  const refresh = usePrayerDaysRefresh();

  if (!currentDay) {
    return <MissingTimes {...refresh} />;
  }
  const ramadanDay = toRamadanDay(currentDay);
  return (
    <>
      {nextPrayer ? (
        <Card background="brand">
          <Column accessible>
            <Text variant="caption" color="secondaryTextOnBrand">
              {t(getCountdownLabelKey(nextPrayer))}
            </Text>
            <Countdown instant={nextPrayer.instant} />
          </Column>
          <DayBar day={currentDay} />
        </Card>
      ) : (
        // The last saved night has begun, and there is nothing to count down to.
        <QueryBanner query={{ ...refresh, data: currentDay }} />
      )}
      {ramadanDay && <RamadanCard today={ramadanDay} nextPrayer={nextPrayer} />}
      <PrayerList day={currentDay} nextPrayer={nextPrayer} />
    </>
  );
}

const styles = StyleSheet.create({ skeletonRow: { height: 44 } });
