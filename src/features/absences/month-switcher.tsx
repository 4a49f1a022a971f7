import { useTranslation } from 'react-i18next';

import { PeriodStepper } from '@/components/period-stepper';
import { useFormat } from '@/i18n/use-format';
import { addMonths, type Month } from '@/lib/dates';

export function MonthSwitcher({ month, onChange }: { month: Month; onChange(month: Month): void }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  return (
    <PeriodStepper
      title={formatMonth(month)}
      previousLabel={t('absences.previousMonth')}
      nextLabel={t('absences.nextMonth')}
      onStep={(direction) => onChange(addMonths(month, direction))}
      className="gap-2"
    />
  );
}
