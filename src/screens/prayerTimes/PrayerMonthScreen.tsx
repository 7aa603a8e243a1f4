import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Screen, ScrollBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { addMonths, getMonth } from '../../features/prayerTimes/months';
import { useCityName } from '../../hooks/prayerTimes/useCity';
import { useCurrentDay } from '../../hooks/prayerTimes/useCurrentDay';
import { usePrayerMonth } from '../../hooks/prayerTimes/usePrayerMonth';
import { useToday } from '../../hooks/useClock';
import { useFormatDate } from '../../hooks/useFormatDate';
import { radii } from '../../theme/layout';
import { DayTable } from './DayTable';
import { MonthHeadings, MonthRow } from './MonthRow';

export function PrayerMonthScreen(): ReactElement {
  const { t } = useTranslation();
  const cityName = useCityName();
  const formatDate = useFormatDate();
  const deviceDate = useToday();
  const [month, setMonth] = useState(getMonth(useCurrentDay()?.date ?? deviceDate));
  const query = usePrayerMonth(month);

  const header = (
    <>
      <ScreenHeader title={t('prayerTimes.table.title')} />
      <Row gap="sm">
        <IconButton
          icon={ChevronLeft}
          label={t('prayerTimes.table.previousMonth')}
          background={null}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Column accessible aria-live="polite" isFlexible>
          <Text variant="title" color="brandText" align="center" maxFontSizeMultiplier={1.3}>
            {formatDate(`${month}-01`, 'monthYear')}
          </Text>
          <Text variant="caption" color="secondaryText" align="center" numberOfLines={1}>
            {cityName}
          </Text>
        </Column>
        <IconButton
          icon={ChevronRight}
          label={t('prayerTimes.table.nextMonth')}
          background={null}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      {(query.data || !query.error) && <MonthHeadings />}
    </>
  );

  return (
    <Screen header={header} hasList>
      {query.data ? (
        <DayTable
          key={month}
          days={query.data}
          renderRow={(day, isToday) => <MonthRow day={day} isToday={isToday} />}
        />
      ) : (
        <ScrollBody>
          {query.error ? (
            <ErrorState error={query.error} onRetry={query.refetch} />
          ) : (
            <SkeletonGroup>
              <Skeleton height={560} radius={radii.card} />
            </SkeletonGroup>
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
