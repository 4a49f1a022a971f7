import { View } from 'react-native';

import { tones, type Tone } from '@/theme/tokens';

import { joinClasses, toneBackgroundClasses } from './class-names';
import { Text } from './text';

const avatarTones: Tone[] = ['primary', 'info', 'violet', 'warning'];

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word = '') => [...word][0]?.toUpperCase() ?? '').join('');
}

/** A name always gets the same colour. */
function getTone(name: string): Tone {
  const sum = [...name].reduce((total, character) => total + character.charCodeAt(0), 0);
  return avatarTones[sum % avatarTones.length] ?? 'primary';
}

export function Avatar({ name, size = 42 }: { name: string; size?: number }) {
  const tone = getTone(name);
  return (
    <View
      aria-hidden
      className={joinClasses('items-center justify-center rounded-full', toneBackgroundClasses[tone])}
      style={{ width: size, height: size }}
    >
      <Text
        weight="heavy"
        color={tones[tone].color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
