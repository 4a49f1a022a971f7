import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { formatDuration } from '@/i18n/format';

interface ProgressCardProps {
  title: string;
  minutes: number;
  /** With 0 there is no bar. */
  targetMinutes: number;
  onPress(): void;
}

export function ProgressCard({ title, minutes, targetMinutes, onPress }: ProgressCardProps) {
  const { t } = useTranslation();
  const hasTarget = targetMinutes > 0;
  const duration = formatDuration(minutes);
  return (
    <Card onPress={onPress} className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="bold">{title}</Text>
        <Text variant="caption" color="foreground-muted" isTabular>
          <Text variant="caption" weight="heavy" isTabular>
            {hasTarget ? duration : t('time.hours', { duration })}
          </Text>
          {hasTarget && ` ${t('dashboard.ofHours', { duration: formatDuration(targetMinutes) })}`}
        </Text>
      </View>
      {hasTarget && <ProgressBar fraction={minutes / targetMinutes} label={title} />}
    </Card>
  );
}
