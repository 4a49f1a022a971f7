import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';

import { useCurrentUsage } from './queries';
import { colorsByLevel, formatRemainingTime } from './usage-display';

/** The remaining hours, as the trailing part of a client's row. It renders nothing without a current quota. */
export function QuotaIndicator({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const { formatDay, today } = useFormat();
  const usage = useCurrentUsage(clientId);
  if (!usage) return null;
  const colors = colorsByLevel[usage.level];
  const { validUntil, quotaMinutes } = usage.quota;
  return (
    <View className="items-end gap-1">
      <Text variant="small" color={colors.text} isTabular className="text-right">
        {formatRemainingTime(t, usage)}
      </Text>
      <View aria-hidden className="w-[72px]">
        <ProgressBar
          fraction={usage.usedMinutes / quotaMinutes}
          label={t('quotas.approvedHours')}
          color={colors.bar}
          height={5}
        />
      </View>
      {usage.isEnding && (
        <Text variant="small" weight="bold" color="warning" className="text-right">
          {validUntil === today
            ? t('quotas.endsToday')
            : t('quotas.endsOn', { day: formatDay(validUntil, 'short') })}
        </Text>
      )}
    </View>
  );
}
