import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getData } from '@/api/client';
import type { Session as DeviceSession } from '@/api/schema';
import { IconButton } from '@/components/button';
import { ListGroup } from '@/components/card';
import { useConfirm } from '@/components/confirm';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { Pill } from '@/components/pill';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';
import { useFormat } from '@/i18n/use-format';
import { useSession } from '@/session/session-context';

export function DevicesScreen() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { api } = useSession();
  const confirm = useConfirm();
  const query = useQuery({ queryKey: ['deviceSessions'], queryFn: () => getData(api.GET('/auth/sessions')) });
  const getName = (device: DeviceSession) => device.deviceName || t('account.unknownDevice');

  const revoke = useAction(async (device: DeviceSession) => {
    const isConfirmed = await confirm({
      title: t('account.revokeTitle', { name: getName(device) }),
      message: t('account.revokeMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.POST('/auth/sessions/{id}/revoke', { params: { path: { id: device.id } } });
    await query.refetch();
  });

  return (
    <Screen title={t('account.devices')}>
      <Text color="foreground-muted">{t('account.devicesIntroduction')}</Text>
      {query.data ? (
        <ListGroup>
          {query.data.items.map((device) => (
            <ListItem
              key={device.id}
              title={getName(device)}
              subtitle={t('account.deviceLastUsed', { time: formatDateTime(device.lastUsedAt) })}
              leading={
                <IconTile icon="phone-portrait-outline" tone={device.current ? 'primary' : 'neutral'} />
              }
              trailing={
                device.current ? (
                  <Pill tone="primary" label={t('account.thisDevice')} />
                ) : (
                  <IconButton
                    icon="log-out-outline"
                    variant="danger"
                    label={t('account.revokeTitle', { name: getName(device) })}
                    onPress={() => revoke.run(device)}
                  />
                )
              }
            />
          ))}
        </ListGroup>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
