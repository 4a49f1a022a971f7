import { useTranslation } from 'react-i18next';

import type { Documentation } from '@/api/schema';
import { Banner } from '@/components/banner';
import { ListGroup } from '@/components/card';
import { Screen } from '@/components/screen';
import { useClientLookup } from '@/features/clients/queries';
import { useUnassignedClientFile } from '@/features/clients/use-unassigned-client-file';
import { AttachmentList } from '@/features/files/attachment-list';
import { useRecord } from '@/session/queries';
import { useAccount } from '@/session/session-context';

import { BookedTimeRow } from '../booked-time-row';
import { ConcernCard } from '../concern-card';
import { FollowUpTaskRow } from '../follow-up-task-row';
import { useLinkedTimeEntries, useSignatures, useVersions } from '../queries';
import { toDraft } from '../rules/draft';
import { renderSignatureRows } from '../signature/signature-rows';
import { StatusPill } from '../status-pill';
import { ContentCard } from './content-card';
import { FinalEntryFooter, FinaliseForAuthorButton, ShareButton } from './entry-actions';
import { HashCard } from './hash-card';
import { VersionList } from './version-list';

function useCanFinaliseForAuthor(entry: Documentation): boolean {
  const { isCoordinator } = useAccount();
  const author = useRecord('user', entry.authorId).data;
  const client = useClientLookup()(entry.clientId);
  if (!isCoordinator || !author || !client || entry.status === 'final') return false;
  return !author.active || (author.role === 'caseworker' && !client.assignedUserIds.includes(author.id));
}

/** A final entry, or what the user may see of a colleague's draft. */
export function EntryDetail({ entry }: { entry: Documentation }) {
  const { t } = useTranslation();
  const signatureRows = renderSignatureRows(useSignatures(entry.id));
  const timeEntries = useLinkedTimeEntries(toDraft(entry)).data ?? [];
  const versions = useVersions(entry).data ?? [];
  const canFinalise = useCanFinaliseForAuthor(entry);
  // The attachments' records come with the client's files.
  useUnassignedClientFile(useClientLookup()(entry.fileIds?.length ? entry.clientId : undefined));
  const isFinal = entry.status === 'final';
  const isSuperseded = versions.some(({ version, status }) => version > entry.version && status === 'final');

  const footer = isFinal ? (
    <FinalEntryFooter entry={entry} newestVersion={versions.at(-1) ?? entry} />
  ) : (
    canFinalise && <FinaliseForAuthorButton entry={entry} />
  );
  return (
    <Screen
      title={t(`documentation.types.${entry.type}`)}
      actions={isFinal ? <ShareButton entry={entry} /> : <StatusPill entry={entry} />}
      footer={footer}
    >
      {isFinal && <HashCard entry={entry} />}
      {isSuperseded && <Banner icon="git-branch-outline" title={t('documentation.correction.superseded')} />}
      {entry.childProtectionConcern && <ConcernCard entry={entry} />}
      <ContentCard entry={entry} />
      <AttachmentList fileIds={entry.fileIds ?? []} />
      {signatureRows.length > 0 && <ListGroup>{signatureRows}</ListGroup>}
      <ListGroup>
        {timeEntries.map((timeEntry) => (
          <BookedTimeRow key={timeEntry.id} timeEntry={timeEntry} />
        ))}
        <FollowUpTaskRow clientId={entry.clientId} />
      </ListGroup>
      <VersionList versions={versions} currentId={entry.id} />
    </Screen>
  );
}
