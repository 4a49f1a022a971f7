import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/card';
import { DetailRow } from '@/components/list-item';
import { QueryFallback } from '@/components/query-state';
import type { RouteProps } from '@/components/screen-definitions';
import { SheetFrame } from '@/components/sheet';
import { formatDuration, joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useCacheQuery } from '@/session/queries';
import { useSession } from '@/session/session-context';

import { getWorkedMinutes, type Stopped } from '../rules/duration';
import { useEntryTitle } from '../use-entry-title';
import { DocumentationButton } from './documentation-button';
import { readDraft } from './draft';
import { TimeEntrySheet } from './time-entry-sheet';
import { ClosedMonthBanner } from './violation-banner';

export function TimeEntryEditorScreen({ route, navigation }: RouteProps<'TimeEntryEditor'>) {
  const { t } = useTranslation();
  const session = useSession();
  // Read once per opening, so that the edit keeps the revision at which it began.
  const query = useCacheQuery({
    key: ['timeEntryDraft', useId()],
    topics: [],
    read: () => readDraft(session, route.params ?? {}),
  });
  const draft = query.data;
  if (query.isPending) return null;
  if (draft && draft.mode !== 'view') return <TimeEntrySheet draft={draft} />;
  return (
    <SheetFrame title={t('time.form.titles.view')} onClose={navigation.goBack}>
      {draft ? <ClosedEntryDetails entry={draft.entry} /> : <QueryFallback query={query} />}
    </SheetFrame>
  );
}

function ClosedEntryDetails({ entry }: { entry: Stopped }) {
  const { t } = useTranslation();
  const { formatDateTimeRange } = useFormat();
  const title = useEntryTitle()(entry);
  const hours = t('time.hours', { duration: formatDuration(getWorkedMinutes(entry)) });
  const breakText = entry.breakMin > 0 && t('time.breakMinutes', { minutes: entry.breakMin });
  return (
    <>
      <ClosedMonthBanner month={entry.month} tone="neutral" />
      <ListGroup>
        {entry.clientId && <DetailRow label={t('clients.client')} value={title} />}
        <DetailRow label={t('time.activity')} value={t(`time.activities.${entry.activity}`)} />
        <DetailRow label={t('time.form.date')} value={formatDateTimeRange(entry.start, entry.end)} />
        <DetailRow label={t('time.form.duration')} value={joinParts(hours, breakText)} />
        {entry.note && <DetailRow label={t('time.form.note')} value={entry.note} />}
      </ListGroup>
      <DocumentationButton entry={entry} />
    </>
  );
}
