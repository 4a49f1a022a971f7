import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Documentation } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Card, HeroCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useCacheQuery } from '@/session/queries';
import { useSession } from '@/session/session-context';

import { formatShortHash } from '../rules/content-hash';
import { useVisitPeriod } from '../use-visit-period';
import { verifyContentHash } from './hash-verdict';

/** A final entry's hash, and whether this phone computes the same one. */
export function HashCard({ entry }: { entry: Documentation }) {
  const { t } = useTranslation();
  const session = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { contentHash = '', finalizedAt = entry.occurredAt } = entry;
  const finalisedTime = useVisitPeriod({ occurredAt: finalizedAt });
  const { data: verdict = 'unchecked' } = useCacheQuery({
    key: ['hashVerdict', entry],
    topics: ['signature'],
    read: () => verifyContentHash(session, entry),
  });
  const title = t(`documentation.entry.verdicts.${verdict}`);
  const explanation = t(`documentation.entry.explanations.${verdict}`);

  if (verdict === 'altered')
    return <Banner tone="danger" icon="warning" title={title} message={explanation} />;
  return (
    <>
      <Pressable role="button" onPress={() => setIsSheetOpen(true)} className="active:opacity-80">
        <HeroCard className="flex-row items-center gap-3">
          <View className="h-[42px] w-[42px] items-center justify-center rounded-control bg-accent">
            <Icon name={verdict === 'unchanged' ? 'shield-checkmark' : 'lock-closed'} color="on-accent" />
          </View>
          <View className="flex-1">
            <Text weight="bold" color="on-hero">
              {title}
            </Text>
            <Text variant="caption" color="on-hero-muted">
              {t('documentation.entry.finalisedAt', { time: finalisedTime })}
            </Text>
            <Text variant="caption" color="on-hero-muted" isTabular>
              SHA-256 {formatShortHash(contentHash)}
            </Text>
          </View>
        </HeroCard>
      </Pressable>
      {isSheetOpen && (
        <Sheet title={t('documentation.entry.hashTitle')} onClose={() => setIsSheetOpen(false)}>
          <Card>
            <Text weight="bold" isTabular selectable>
              {contentHash.replace(/.{8}(?!$)/g, '$& ')}
            </Text>
          </Card>
          <Text color="foreground-muted">{explanation}</Text>
        </Sheet>
      )}
    </>
  );
}
