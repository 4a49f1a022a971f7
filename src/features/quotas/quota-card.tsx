import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ServiceQuota } from '@/api/schema';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { formatDuration } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useRecords } from '@/session/queries';

import { QuotaSheet } from './quota-sheet';
import { getCurrentUsage, type QuotaUsage } from './usage';
import { colorsByLevel, formatRemainingTime } from './usage-display';

/** The client file's approved hours. A tap shows the approval's terms and leads to the service record. */
export function QuotaCard({ clientId }: { clientId: string }) {
  const { today } = useFormat();
  const { data: quotas } = useRecords('service_quota', { clientId });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!quotas) return null;
  const usage = getCurrentUsage(quotas, today);
  const nearestQuota = quotas.find((quota) => quota.validUntil >= today) ?? quotas.at(-1);
  return (
    <>
      <Card className="gap-2" onPress={() => setIsSheetOpen(true)}>
        {usage ? <CurrentUsage usage={usage} /> : <NoCurrentQuota nearestQuota={nearestQuota} />}
      </Card>
      {isSheetOpen && (
        <QuotaSheet clientId={clientId} quota={nearestQuota} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function CurrentUsage({ usage }: { usage: QuotaUsage }) {
  const { t } = useTranslation();
  const { today, formatDay } = useFormat();
  const { quota, usedMinutes, level, isEnding } = usage;
  const title = t(`quotas.titles.${quota.quotaPeriod}`, { month: formatDay(today, 'monthName') });
  const remainingText = formatRemainingTime(t, usage);
  return (
    <>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="bold" className="shrink">
          {title}
        </Text>
        <Text variant="caption" color="foreground-muted" isTabular>
          <Text variant="caption" weight="bold" isTabular>
            {formatDuration(usedMinutes)}
          </Text>{' '}
          {t('quotas.ofApproved', { duration: formatDuration(quota.quotaMinutes) })}
        </Text>
      </View>
      <ProgressBar
        fraction={usedMinutes / quota.quotaMinutes}
        label={title}
        color={colorsByLevel[level].bar}
      />
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
          <Text
            variant="caption"
            weight={level === 'normal' ? 'medium' : 'bold'}
            color={colorsByLevel[level].text}
          >
            {level === 'nearly_used' ? t('quotas.nearlyUsed', { remaining: remainingText }) : remainingText}
          </Text>
          <Text
            variant="caption"
            weight={isEnding ? 'bold' : 'medium'}
            color={isEnding ? 'warning' : 'foreground-muted'}
          >
            {t(isEnding ? 'quotas.approvalEndsOn' : 'quotas.until', {
              day: formatDay(quota.validUntil, 'short'),
            })}
          </Text>
        </View>
        <Icon name="chevron-forward" size={15} color="foreground-muted" />
      </View>
    </>
  );
}

function NoCurrentQuota({ nearestQuota }: { nearestQuota: ServiceQuota | undefined }) {
  const { t } = useTranslation();
  const { today, formatDay } = useFormat();

  function getExplanation(): string {
    if (!nearestQuota) return t('quotas.noneMessage');
    return nearestQuota.validFrom > today
      ? t('quotas.startsOn', { day: formatDay(nearestQuota.validFrom, 'long') })
      : t('quotas.endedOn', { day: formatDay(nearestQuota.validUntil, 'long') });
  }

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text weight="bold">{t('quotas.none')}</Text>
        <Text variant="caption" color="foreground-muted">
          {getExplanation()}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="foreground-muted" />
    </View>
  );
}
