import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { SyncPill } from '@/features/sync/sync-pill';

import { OpenList } from './open-list';
import { OwnList } from './own-list';
import { usePool } from './queries';

export function PoolScreen() {
  const { t } = useTranslation();
  const openCount = usePool().openItems?.length;
  const [tab, setTab] = useState<'open' | 'own'>('open');
  return (
    <Screen
      layout="fill"
      title={t('navigation.pool')}
      actions={<SyncPill />}
      toolbar={
        <SegmentedControl<typeof tab>
          options={[
            { value: 'open', label: openCount ? `${t('pool.open')} ${openCount}` : t('pool.open') },
            { value: 'own', label: t('pool.own') },
          ]}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'open' ? <OpenList /> : <OwnList />}
    </Screen>
  );
}
