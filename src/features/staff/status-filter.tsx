import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { StaffStatus } from '@/api/schema';
import { joinClasses, toneBackgroundClasses } from '@/components/class-names';
import { Text } from '@/components/text';
import { useColors } from '@/theme/theme-provider';
import { tones } from '@/theme/tokens';

import type { StaffEntry } from './queries';
import { staffStatusTones } from './status';

interface StatusFilterProps {
  entries: StaffEntry[];
  value: StaffStatus | undefined;
  onChange(value: StaffStatus | undefined): void;
}

const statuses = ['working', 'on_assignment', 'absent', 'off'] as const;

/** Counts each status. A tap filters by it, and a second tap shows everyone again. */
export function StatusFilter({ entries, value, onChange }: StatusFilterProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const tiles = statuses
    .map((status) => ({ status, count: entries.filter((entry) => entry.status === status).length }))
    .filter(({ status, count }) => status !== 'off' || count > 0 || status === value);
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ status, count }) => {
        const tone = staffStatusTones[status];
        const { color } = tones[tone];
        const isSelected = status === value;
        return (
          <Pressable
            key={status}
            role="button"
            aria-label={`${t(`staff.statuses.${status}`)}: ${count}`}
            aria-selected={isSelected}
            onPress={() => onChange(isSelected ? undefined : status)}
            className={joinClasses(
              'flex-auto rounded-card border-2 p-2.5 active:opacity-70',
              tiles.length < statuses.length && 'min-w-[100px]',
              toneBackgroundClasses[tone],
            )}
            style={{ borderColor: colors[isSelected ? color : tones[tone].background] }}
          >
            <Text variant="title" color={color} isTabular>
              {count}
            </Text>
            <Text variant="small" weight="bold" color={color}>
              {t(`staff.statuses.${status}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
