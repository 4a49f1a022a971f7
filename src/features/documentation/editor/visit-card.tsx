import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ListGroup } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { Pill } from '@/components/pill';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';

import { useLinkedTimeEntries } from '../queries';
import { parseParticipants } from '../rules/participants';
import { ParticipantsSheet } from './participants-sheet';
import type { DraftEditor } from './use-draft-editor';
import { VisitSheet } from './visit-sheet';

/** When the visit took place and who took part. */
export function VisitCard({
  editor,
  showsParticipants,
}: {
  editor: DraftEditor;
  showsParticipants: boolean;
}) {
  const { t } = useTranslation();
  const { formatDateTimeRange } = useFormat();
  const { draft, requestChange } = editor;
  const [openSheet, setOpenSheet] = useState<'visit' | 'participants'>();
  const timeEntry = useLinkedTimeEntries(draft).data?.at(-1);
  const timeSource = !timeEntry?.end
    ? 'timerRunning'
    : timeEntry.source === 'timer'
      ? 'fromTimer'
      : 'timeBooked';
  const names = parseParticipants(draft.participants);

  function closeParticipants(participants: string) {
    setOpenSheet(undefined);
    if (participants !== draft.participants) void requestChange({ participants });
  }

  return (
    <>
      <ListGroup>
        <ListItem
          title={formatDateTimeRange(draft.occurredAt, draft.endedAt)}
          subtitle={joinParts(
            timeEntry && t(`documentation.editor.${timeSource}`),
            draft.assignmentId && t('documentation.editor.linkedToAssignment'),
          )}
          leading={<Icon name="calendar-outline" color="foreground-muted" />}
          onPress={() => setOpenSheet('visit')}
        />
        {showsParticipants && (
          <Pressable
            role="button"
            aria-label={`${t('documentation.editor.participants')}: ${draft.participants}`}
            onPress={() => setOpenSheet('participants')}
            className="min-h-12 flex-row items-center gap-3 px-4 py-2.5 active:bg-surface-muted"
          >
            <Icon name="people-outline" color="foreground-muted" />
            <View className="flex-1 flex-row flex-wrap gap-1.5">
              {names.map((name) => (
                <View key={name} className="max-w-full">
                  <Pill label={name} tone="primary" />
                </View>
              ))}
              <Pill
                label={t(names.length > 0 ? 'common.add' : 'documentation.editor.addParticipants')}
                icon="add"
              />
            </View>
          </Pressable>
        )}
      </ListGroup>
      {openSheet === 'visit' && (
        <VisitSheet
          draft={draft}
          onSubmit={(values) => void requestChange(values)}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'participants' && <ParticipantsSheet draft={draft} onClose={closeParticipants} />}
    </>
  );
}
