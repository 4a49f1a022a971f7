import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { tones, type Tone } from '@/theme/tokens';

import { joinClasses, toneBackgroundClasses } from './class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export function Pill({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone | 'onHero';
  icon?: IconName;
}) {
  const color = tone === 'onHero' ? 'on-hero' : tones[tone].color;
  const background = tone === 'onHero' ? 'bg-on-hero/15' : toneBackgroundClasses[tone];
  return (
    <View className={joinClasses('flex-row items-center gap-1 rounded-full px-2.5 py-1', background)}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="small" weight="bold" color={color} maxFontSizeMultiplier={1.5} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** Marks a record whose `isPending` is set. */
export function PendingMark() {
  const { t } = useTranslation();
  return (
    <View role="img" accessible aria-label={t('common.notSentYet')}>
      <Icon name="cloud-upload-outline" size={16} color="warning" />
    </View>
  );
}
