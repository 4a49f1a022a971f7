import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/button';
import { SelectSheet } from '@/components/select-field';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { addDays, addMonths, getMonthOfDay, type Month } from '@/lib/dates';

const LISTED_MONTH_COUNT = 36;

export function MonthPicker({ month, onChange }: { month: Month; onChange(month: Month): void }) {
  const { t } = useTranslation();
  const { today, formatMonth } = useFormat();
  const [isListOpen, setIsListOpen] = useState(false);
  // Time can be booked up to tomorrow.
  const lastMonth = getMonthOfDay(addDays(today, 1));
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        label={t('statements.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Pressable
        role="button"
        aria-label={`${t('statements.month')}: ${formatMonth(month)}`}
        onPress={() => setIsListOpen(true)}
        className="min-h-11 flex-1 justify-center active:opacity-60"
      >
        <Text variant="heading" className="text-center">
          {formatMonth(month)}
        </Text>
      </Pressable>
      <IconButton
        icon="chevron-forward"
        label={t('statements.nextMonth')}
        isDisabled={month >= lastMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
      {isListOpen && (
        <SelectSheet
          title={t('statements.month')}
          value={month}
          options={Array.from({ length: LISTED_MONTH_COUNT }, (_, index) => addMonths(lastMonth, -index)).map(
            (value) => ({
              value,
              label: formatMonth(value),
            }),
          )}
          onSelect={onChange}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}
