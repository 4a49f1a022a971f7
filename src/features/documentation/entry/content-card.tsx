import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Documentation } from '@/api/schema';
import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useClientLookup } from '@/features/clients/queries';
import { joinParts } from '@/i18n/format';
import { useUserName } from '@/session/users';

import { RichText } from '../rich-text';
import { useVisitPeriod } from '../use-visit-period';

export function ContentCard({ entry }: { entry: Documentation }) {
  const { t } = useTranslation();
  const client = useClientLookup()(entry.clientId);
  const name = useUserName()(entry.authorId);
  const period = useVisitPeriod(entry);
  const missingTextKey =
    entry.bodyHtml === '' ? 'noNotes' : entry.confidential ? 'confidentialText' : 'draftText';
  return (
    <Card className="gap-3">
      <View>
        <Text role="heading" variant="heading">
          {client?.name}
        </Text>
        <Text variant="caption" color="foreground-muted">
          {joinParts(period, name)}
        </Text>
        {!!entry.participants && (
          <Text variant="caption" color="foreground-muted">
            {t('documentation.entry.with', { names: entry.participants })}
          </Text>
        )}
      </View>
      {entry.confidential && (
        <View className="items-start">
          <Pill label={t('documentation.confidential')} tone="violet" icon="eye-off" />
        </View>
      )}
      {entry.bodyHtml ? (
        <RichText bodyHtml={entry.bodyHtml} />
      ) : (
        <Text color="foreground-muted">{t(`documentation.entry.${missingTextKey}`, { name })}</Text>
      )}
    </Card>
  );
}
