import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorText } from '@/i18n/error-text';
import { tones, type Tone } from '@/theme/tokens';

import { LinkButton } from './button';
import { joinClasses, toneBackgroundClasses } from './class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Banner({ title, message, tone = 'warning', icon = 'alert-circle', action }: BannerProps) {
  const { color } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className={joinClasses('flex-row gap-2.5 rounded-2xl px-3.5 py-3', toneBackgroundClasses[tone])}
    >
      <Icon name={icon} size={19} color={color} />
      <View className="flex-1">
        <Text variant="caption" weight="bold" color={color}>
          {title}
        </Text>
        {!!message && (
          <Text variant="caption" color={color}>
            {message}
          </Text>
        )}
        {action && (
          <View className="mt-1.5 items-start">
            <LinkButton {...action} color={color} />
          </View>
        )}
      </View>
    </View>
  );
}

/** Shows a failed request or save in place. It renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return error ? <Banner tone="danger" title={getErrorText(t, error)} /> : null;
}

/** For a screen with an online-only action, while the phone is offline. */
export function NeedsConnectionBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={t('errors.needs_connection')}
      message={message}
    />
  );
}
