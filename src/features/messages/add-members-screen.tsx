import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { useAction } from '@/components/use-action';
import { useRecord } from '@/session/queries';
import { useSession } from '@/session/session-context';

import { ColleagueList } from './colleague-list';
import { toggleId } from './group-form';
import { addGroupMembers } from './mutations';

export function AddMembersScreen({ route, navigation }: RouteProps<'AddMembers'>) {
  const { t } = useTranslation();
  const session = useSession();
  const query = useRecord('thread', route.params.id);
  const group = query.data;
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const addition = useAction(async () => {
    if (group) await addGroupMembers(session, group, selectedIds);
    navigation.goBack();
  });

  const footer = (
    <Button
      label={t('common.add')}
      isDisabled={selectedIds.length === 0}
      onPress={addition.run}
      className="flex-1"
    />
  );
  return (
    <Screen
      title={t('messages.addMembers')}
      leading="close"
      footer={group && footer}
      layout={group ? 'fill' : 'scroll'}
    >
      {group ? (
        <ColleagueList
          header={<Banner tone="info" icon="information-circle" title={t('messages.historyNote')} />}
          excludedIds={group.memberIds}
          selectedIds={selectedIds}
          onPress={(id) => setSelectedIds(toggleId(selectedIds, id))}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
