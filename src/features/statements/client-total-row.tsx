import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { useClientLookup } from '@/features/clients/queries';
import { useEntryTitle } from '@/features/time/use-entry-title';
import { formatDuration } from '@/i18n/format';
import type { Month } from '@/lib/dates';

import type { ClientTotal } from './totals';

interface ClientTotalRowProps {
  total: ClientTotal;
  /** The total that fills the bar. */
  maxMinutes: number;
  month: Month;
}

/** A tap opens the service record, if the user reads the client. */
export function ClientTotalRow({ total, maxMinutes, month }: ClientTotalRowProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const client = useClientLookup()(total.clientId);
  const title = useEntryTitle()(total);
  return (
    <Pressable
      role={client && 'button'}
      disabled={!client}
      onPress={() => client && navigate('ServiceRecord', { clientId: client.id, month })}
      className="min-h-14 justify-center gap-1.5 px-4 py-2.5 active:bg-surface-muted"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text weight="bold">{title}</Text>
          {!!total.clientId && total.billableMinutes !== total.totalMinutes && (
            <Text variant="small" color="foreground-muted" isTabular>
              {t('statements.billable', { duration: formatDuration(total.billableMinutes) })}
            </Text>
          )}
        </View>
        <Text weight="heavy" isTabular>
          {formatDuration(total.totalMinutes)}
        </Text>
        <View className="w-4">
          {client && <Icon name="chevron-forward" size={16} color="foreground-muted" />}
        </View>
      </View>
      <View aria-hidden>
        <ProgressBar
          fraction={total.totalMinutes / maxMinutes}
          label={title}
          color={total.clientId ? 'primary' : 'foreground-muted'}
          height={6}
        />
      </View>
    </Pressable>
  );
}
