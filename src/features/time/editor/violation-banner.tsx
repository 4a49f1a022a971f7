import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useFormat } from '@/i18n/use-format';
import type { Month } from '@/lib/dates';

import type { Violation } from '../rules/validation';
import { useEntryTitle } from '../use-entry-title';
import type { Correction } from './correction';

export function ClosedMonthBanner({ month, tone }: { month: Month; tone: 'danger' | 'neutral' }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone={tone}
      icon="lock-closed"
      title={t('time.form.monthClosed', { month: useFormat().formatMonth(month) })}
      message={t('time.form.monthClosedMessage')}
    />
  );
}

interface ViolationBannerProps {
  violation: Violation;
  correction: Correction | null;
  onCorrect(correction: Correction): void;
}

export function ViolationBanner({ violation, correction, onCorrect }: ViolationBannerProps) {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormat();
  const getTitle = useEntryTitle();
  if (violation.code === 'statement_not_open')
    return <ClosedMonthBanner month={violation.month} tone="danger" />;

  const other = violation.code === 'time_entry_overlap' ? violation.otherEntry : undefined;
  const action = correction && {
    label: t(`time.form.${correction.kind}`, {
      time: formatTime(correction.kind === 'startAt' ? correction.start : correction.end),
    }),
    onPress: () => onCorrect(correction),
  };
  return (
    <Banner
      tone="danger"
      title={t(`errors.${violation.code}`)}
      message={other && `${getTitle(other)}, ${formatTimeRange(other.start, other.end)}`}
      action={action ?? undefined}
    />
  );
}
