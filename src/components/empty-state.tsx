import { View } from 'react-native';

import { Button, type ButtonProps } from './button';
import { joinClasses } from './class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isLoading'>;
  /** For a part of a screen. */
  isCompact?: boolean;
}

export function EmptyState({ icon, title, message, action, isCompact }: EmptyStateProps) {
  return (
    <View className={joinClasses('items-center gap-2 px-6', isCompact ? 'py-5' : 'py-16')}>
      <View
        className={joinClasses(
          'mb-1 items-center justify-center rounded-full bg-surface-muted',
          isCompact ? 'h-24 w-24' : 'h-32 w-32',
        )}
      >
        <View
          className={joinClasses(
            'items-center justify-center rounded-hero border border-border bg-surface',
            isCompact ? 'h-16 w-16' : 'h-20 w-20',
          )}
        >
          <Icon name={icon} size={isCompact ? 28 : 36} color="primary" />
        </View>
        <View
          className={joinClasses(
            'absolute rounded-full bg-accent',
            isCompact ? 'right-1.5 top-2 h-3.5 w-3.5' : 'right-2 top-3 h-[18px] w-[18px]',
          )}
        />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {!!message && (
        <Text color="foreground-muted" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} variant="secondary" className="mt-3" />}
    </View>
  );
}
