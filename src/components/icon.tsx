import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { useColors } from '@/theme/theme-provider';
import { tones, type ColorName, type Tone } from '@/theme/tokens';

import { joinClasses, toneBackgroundClasses } from './class-names';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'foreground',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 42,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  return (
    <View
      className={joinClasses('items-center justify-center rounded-control', toneBackgroundClasses[tone])}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={tones[tone].color} />
    </View>
  );
}
