import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { StatementFinding, StatementFindingKind } from '@/api/schema';
import { IconTile, type IconName } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { useClientLookup } from '@/features/clients/queries';
import { formatDuration, joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/session-context';

import type { StatementKey } from './mutations';

/** The server's findings, and the unsent entries that only the phone knows. */
export interface Finding extends Omit<StatementFinding, 'kind' | 'clientId'> {
  id: string;
  kind: StatementFindingKind | 'unsent_entry';
  clientId?: string;
}

/** In the order in which the check lists them. */
export const iconsByFindingKind: Record<Finding['kind'], IconName> = {
  timer_running: 'timer-outline',
  unsent_entry: 'cloud-upload-outline',
  time_entry_missing: 'time-outline',
  documentation_missing: 'document-outline',
  documentation_not_final: 'document-text-outline',
  signature_missing: 'create-outline',
  signed_times_differ: 'swap-horizontal-outline',
  over_quota: 'speedometer-outline',
  outside_quota: 'hourglass-outline',
};

export function blocksSubmission({ kind }: Finding): boolean {
  return kind === 'timer_running' || kind === 'unsent_entry';
}

/** A tap leads the owner to the fix, and a manager to the record that shows the finding. */
export function FindingRow({ finding, userId, month }: StatementKey & { finding: Finding }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isOwn = useAccount().user.id === userId;
  const { kind, clientId, docId, timeEntryId, start, end, minutes } = finding;
  const client = useClientLookup()(clientId);
  const times = useFormat().formatDateTimeRange(start, end);

  function openFix() {
    if (kind === 'unsent_entry') navigate('Sync');
    else if (isOwn && kind === 'timer_running') navigate('TimeTracking');
    else if (isOwn && kind === 'time_entry_missing')
      navigate('TimeEntryEditor', { clientId, start, end, docId });
    else if (isOwn && kind === 'signed_times_differ') navigate('TimeEntryEditor', { id: timeEntryId });
    else if (isOwn && kind === 'documentation_missing')
      navigate('DocumentationEditor', { clientId, timeEntryId });
    else if (docId && minutes === undefined) navigate('Documentation', { id: docId });
    else if (clientId) navigate('ServiceRecord', { clientId, month });
  }

  return (
    <ListItem
      title={client?.name ?? times}
      subtitle={joinParts(
        client && times,
        minutes !== undefined && t('time.hours', { duration: formatDuration(minutes) }),
      )}
      leading={
        <IconTile icon={iconsByFindingKind[kind]} tone={blocksSubmission(finding) ? 'danger' : 'warning'} />
      }
      onPress={openFix}
    />
  );
}
