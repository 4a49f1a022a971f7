import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { useFormat } from '@/i18n/use-format';
import { getFirstDayOfMonth, getInstant, type Month } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

/** A statement's empty state. Its action opens the time form on a day of `month`. */
export function NoHours({ month, canAddTime }: { month: Month; canAddTime: boolean }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { timeZone } = useAccount();
  const isCurrentMonth = useFormat().today.startsWith(month);

  function addTime() {
    const [start, end] = ['09:00', '10:00'].map((time) =>
      getInstant(getFirstDayOfMonth(month), time, timeZone).toISOString(),
    );
    navigate('TimeEntryEditor', isCurrentMonth ? undefined : { start, end });
  }

  return (
    <EmptyState
      isCompact
      icon="time-outline"
      title={t('statements.emptyTitle')}
      message={t('statements.emptyMessage')}
      action={canAddTime ? { label: t('statements.addTime'), icon: 'add', onPress: addTime } : undefined}
    />
  );
}
