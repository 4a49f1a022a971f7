import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { joinClasses } from '@/components/class-names';
import { IconTile, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { useHasLargeText } from '@/components/use-has-large-text';
import { ClientSheet } from '@/features/clients/client-picker';
import type { Tone } from '@/theme/tokens';

export function QuickActions() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [isChoosingClient, setIsChoosingClient] = useState(false);
  return (
    <View className="flex-row flex-wrap gap-2">
      <QuickAction
        label={t('dashboard.actions.document')}
        icon="create-outline"
        tone="primary"
        onPress={() => setIsChoosingClient(true)}
      />
      <QuickAction
        label={t('dashboard.actions.addTime')}
        icon="time-outline"
        tone="info"
        onPress={() => navigate('TimeEntryEditor')}
      />
      <QuickAction
        label={t('dashboard.actions.absence')}
        icon="sunny-outline"
        tone="warning"
        onPress={() => navigate('AbsenceEditor')}
      />
      <QuickAction
        label={t('dashboard.actions.vehicle')}
        icon="car-outline"
        tone="violet"
        onPress={() => navigate('Fleet')}
      />
      {isChoosingClient && (
        <ClientSheet
          title={t('dashboard.chooseClient')}
          onSelect={(clientId) => navigate('DocumentationEditor', { clientId })}
          onClose={() => setIsChoosingClient(false)}
        />
      )}
    </View>
  );
}

function QuickAction({
  label,
  icon,
  tone,
  onPress,
}: {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}) {
  const hasLargeText = useHasLargeText();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={joinClasses(
        'grow items-center gap-1.5 rounded-card border border-border bg-surface px-0.5 py-3 active:opacity-70',
        hasLargeText ? 'basis-2/5' : 'basis-1/5',
      )}
    >
      <IconTile icon={icon} tone={tone} />
      <Text variant="small" weight="bold" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
