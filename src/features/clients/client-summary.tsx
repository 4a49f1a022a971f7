import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Client } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Banner } from '@/components/banner';
import { Text } from '@/components/text';
import { ConcernBanner } from '@/features/documentation/concern-banner';
import { useCurrentUsage } from '@/features/quotas/queries';
import { QuotaCard } from '@/features/quotas/quota-card';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { getDay } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { SafetyNote } from './call-sheet';
import { getAge, getClientName } from './client-name';

/** Who the client is, and what a worker must know before opening any tab. */
export function ClientSummary({ client }: { client: Client }) {
  const { t } = useTranslation();
  const { today, formatDay } = useFormat();
  const { timeZone } = useAccount();
  const legalBasis = useCurrentUsage(client.id)?.quota.legalBasis;
  const name = getClientName(client);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={58} />
        <View className="flex-1">
          <Text role="heading" variant="subtitle">
            {name}
          </Text>
          <Text variant="caption" color="foreground-muted">
            {joinParts(
              client.fileNumber,
              t('clients.age', { count: getAge(client.birthDate, today) }),
              legalBasis,
            )}
          </Text>
        </View>
      </View>
      {client.closedOn && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          title={t('clients.closedOn', { date: formatDay(client.closedOn, 'long') })}
          message={t('clients.closedMessage')}
        />
      )}
      <ConcernBanner clientId={client.id} />
      <QuotaCard clientId={client.id} />
      <SafetyNote client={client} />
      {client.accessExpiresAt && (
        <Banner
          tone="info"
          icon="swap-horizontal"
          title={t('clients.accessExpires', {
            date: formatDay(getDay(client.accessExpiresAt, timeZone), 'long'),
          })}
        />
      )}
    </>
  );
}
