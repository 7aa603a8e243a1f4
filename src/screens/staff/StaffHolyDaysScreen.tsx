import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { fillHolyDaysContract } from '../../features/holyDays/holyDaysContracts';
import { useCallable } from '../../hooks/useCallable';
import { useFormatDate } from '../../hooks/useFormatDate';
import { showToast } from '../../store/toastStore';
import type { ScreenProps } from '../../navigation/routes';
import { CONTENT_COLLECTIONS } from '../../services/firebase/staffContent';
import { ContentListScreen } from './ContentListScreen';

export function StaffHolyDaysScreen({ navigation }: ScreenProps<'StaffHolyDays'>): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const fillCalendar = useCallable(fillHolyDaysContract, ['holyDays']);

  function showResult({ createdCount }: { createdCount: number }): void {
    showToast(
      createdCount > 0
        ? t('staff.holyDays.filled', { count: createdCount })
        : t('staff.holyDays.alreadyFilled'),
    );
  }

  return (
    <ContentListScreen
      content={CONTENT_COLLECTIONS.holyDays}
      icon={MoonStar}
      describeItem={({ name, gregorianDate }) => ({
        title: name,
        details: [formatDate(gregorianDate, 'dateWeekday')],
      })}
      onAdd={() => navigation.navigate('HolyDayForm')}
      onEdit={(holyDay) => navigation.navigate('HolyDayForm', { holyDay })}
    >
      <Button
        variant="secondary"
        icon={CalendarPlus}
        label={t('staff.holyDays.fill')}
        isLoading={fillCalendar.isPending}
        onPress={() => fillCalendar.mutate({}, { onSuccess: showResult })}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {t('staff.holyDays.fillHint')}
      </Text>
      <ErrorBanner error={fillCalendar.error} />
    </ContentListScreen>
  );
}
