import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, LinkButton } from '@/components/button';
import { ListGroup } from '@/components/card';
import { useConfirm } from '@/components/confirm';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { SwitchRow } from '@/components/switch-row';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useRecord } from '@/session/queries';
import { useSession } from '@/session/session-context';

import { ConcernCard } from '../concern-card';
import { FollowUpTaskRow } from '../follow-up-task-row';
import { deleteDraft } from '../mutations';
import { hasOpenConcern, toPendingRecord } from '../rules/draft';
import { TextEntrySheet } from '../text-entry-sheet';
import type { DraftEditor } from './use-draft-editor';

/** The concern, confidentiality, a follow-up task and deletion. */
export function OptionsSection({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const { draft, writer } = editor;
  const [isConcernSheetOpen, setIsConcernSheetOpen] = useState(false);
  const entry = toPendingRecord(draft, [], useRecord('documentation', draft.id).data ?? null);
  const correctsConfidential = useRecord('documentation', draft.supersedesId).data?.confidential;

  async function saveConcern(concernSummary: string | undefined) {
    writer.changeDraft({ concernSummary });
    await writer.saveDraft();
  }

  const concernRemoval = useAction(() => saveConcern(undefined));
  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('documentation.editor.deleteTitle'),
      message: t('documentation.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writer.discardChanges();
    await deleteDraft(session, draft);
    navigation.goBack();
    showToast({ message: t('documentation.editor.deleted') });
  });

  return (
    <>
      {entry.childProtectionConcern && (
        <ConcernCard entry={entry}>
          <View className="mt-1 flex-row gap-6">
            <LinkButton label={t('common.edit')} onPress={() => setIsConcernSheetOpen(true)} />
            {!hasOpenConcern(entry) && (
              <LinkButton label={t('documentation.concern.remove')} onPress={concernRemoval.run} />
            )}
          </View>
        </ConcernCard>
      )}
      <ListGroup>
        <FollowUpTaskRow clientId={draft.clientId} />
        {!entry.childProtectionConcern && (
          <ListItem
            title={t('documentation.concern.raise')}
            subtitle={t('documentation.concern.raiseDescription')}
            leading={<IconTile icon="warning-outline" tone="danger" />}
            onPress={() => setIsConcernSheetOpen(true)}
          />
        )}
        <SwitchRow
          label={t('documentation.confidential')}
          description={t('documentation.editor.confidentialDescription')}
          value={draft.confidential}
          isDisabled={correctsConfidential}
          onChange={(confidential) => writer.changeDraft({ confidential })}
        />
      </ListGroup>
      {!!editor.savedDraft && !hasOpenConcern(entry) && (
        <Button
          label={t('documentation.editor.delete')}
          variant="danger"
          size="small"
          icon="trash-outline"
          onPress={deletion.run}
        />
      )}
      {isConcernSheetOpen && (
        <TextEntrySheet
          title={t('documentation.concern.title')}
          label={t('documentation.concern.summary')}
          hint={t('documentation.concern.summaryHint')}
          submitLabel={t('documentation.concern.send')}
          initialText={draft.concernSummary}
          onSubmit={saveConcern}
          onClose={() => setIsConcernSheetOpen(false)}
        />
      )}
    </>
  );
}
