import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/button';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { addMonths, type Month } from '@/lib/dates';

export function MonthSwitcher({ month, onChange }: { month: Month; onChange(month: Month): void }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        variant="ghost"
        label={t('absences.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text aria-live="polite" weight="heavy" className="flex-1 text-center">
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-forward"
        variant="ghost"
        label={t('absences.nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}
