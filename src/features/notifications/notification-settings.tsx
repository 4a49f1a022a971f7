import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { useAction } from '@/components/use-action';
import { useDevice } from '@/device/device-context';

/** A row of a ListGroup. It asks for permission while the phone allows that, and otherwise opens its settings. */
export function NotificationSettings() {
  const { t } = useTranslation();
  const device = useDevice();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => device.notifications.getPermission(),
  });
  useEffect(() => {
    // The user changes the permission outside the app.
    const subscription = AppState.addEventListener('change', () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  const change = useAction(async () => {
    if (permission === 'undetermined') await device.notifications.requestPermission();
    else await device.openSystemSettings();
    await refetch();
  });

  const isGranted = permission === 'granted';
  return (
    <ListItem
      title={t('notifications.title')}
      subtitle={permission && t(`notifications.permission.${permission}`)}
      leading={
        <IconTile
          icon={isGranted ? 'notifications-outline' : 'notifications-off-outline'}
          tone={isGranted ? 'primary' : 'warning'}
          size={36}
        />
      }
      onPress={change.run}
    />
  );
}
