import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/button';
import { ListGroup } from '@/components/card';
import { SectionHeader } from '@/components/section-header';

import { kindsByUrgency, type AttentionKind, type ItemsByKind } from './kinds';
import { AttentionRow } from './attention-row';

/** More rows would push the quick actions off the first screen. */
const COLLAPSED_ROW_COUNT = 3;

/** Renders nothing while nothing needs attention. */
export function AttentionSection({ itemsByKind }: { itemsByKind: ItemsByKind }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const kinds = kindsByUrgency.filter((kind) => itemsByKind[kind]?.length);
  if (kinds.length === 0) return null;

  const hiddenCount = kinds.length - COLLAPSED_ROW_COUNT;
  const openListByKind: Partial<Record<AttentionKind, () => void>> = {
    approvals: () => navigate('Approvals'),
    poolStartingSoon: () => navigate('Pool'),
    coverRequests: () => navigate('Pool'),
  };
  return (
    <>
      <SectionHeader
        title={t('dashboard.needsAttention')}
        trailing={
          hiddenCount > 0 && (
            <LinkButton
              label={isExpanded ? t('dashboard.showFewer') : t('dashboard.showMore', { count: hiddenCount })}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )
        }
      />
      <ListGroup>
        {(isExpanded ? kinds : kinds.slice(0, COLLAPSED_ROW_COUNT)).map((kind) => (
          <AttentionRow
            key={kind}
            kind={kind}
            items={itemsByKind[kind] ?? []}
            onOpenList={openListByKind[kind]}
          />
        ))}
      </ListGroup>
    </>
  );
}
