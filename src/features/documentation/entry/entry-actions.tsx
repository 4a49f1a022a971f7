import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Documentation } from '@/api/schema';
import { Button, IconButton } from '@/components/button';
import { useConfirm } from '@/components/confirm';
import { useAction } from '@/components/use-action';
import { useClientLookup } from '@/features/clients/queries';
import { getDay } from '@/lib/dates';
import { useAccount, useSession } from '@/session/session-context';
import { useUserName } from '@/session/users';
import { useColors } from '@/theme/theme-provider';

import { CorrectionReasonSheet } from '../correction-reason-sheet';
import { finaliseEntry, shareEntryPdf, startCorrection } from '../mutations';

export function ShareButton({ entry }: { entry: Documentation }) {
  const { t } = useTranslation();
  const session = useSession();
  const confirm = useConfirm();
  const colors = useColors();
  const { timeZone } = useAccount();
  const client = useClientLookup()(entry.clientId);

  const sharing = useAction(async () => {
    const isSensitive = !!entry.concernSummary || (entry.confidential && entry.bodyHtml !== undefined);
    const question = {
      title: t('documentation.entry.shareSensitiveTitle'),
      message: t('documentation.entry.shareSensitiveMessage'),
      confirmLabel: t('common.share'),
    };
    if (isSensitive && !(await confirm(question))) return;
    // The share sheet and the recipient's mail show the name, so it has the file number only.
    const fileName =
      `Dokumentation ${client?.fileNumber ?? ''} ${getDay(entry.occurredAt, timeZone)}`.replace(
        /[^\w-]+/g,
        '_',
      );
    await shareEntryPdf(session, entry.id, `${fileName}.pdf`);
  });

  if (sharing.isRunning)
    return (
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={{ width: 44 }} />
    );
  return <IconButton icon="share-outline" label={t('documentation.entry.share')} onPress={sharing.run} />;
}

/** `newestVersion` is `entry` itself while it has no correction. */
export function FinalEntryFooter({
  entry,
  newestVersion,
}: {
  entry: Documentation;
  newestVersion: Documentation;
}) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const session = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNewest = newestVersion.id === entry.id;

  async function openCorrection(reason: string) {
    navigate('DocumentationEditor', { id: await startCorrection(session, entry, reason) });
  }

  return (
    <>
      <Button label={t('common.edit')} isDisabled onPress={() => undefined} className="grow" />
      <Button
        label={t(isNewest ? 'documentation.correction.create' : 'documentation.correction.openNewest')}
        variant="secondary"
        isDisabled={isNewest && entry.bodyHtml === undefined}
        onPress={() =>
          isNewest ? setIsSheetOpen(true) : navigate('Documentation', { id: newestVersion.id })
        }
        className="shrink grow"
      />
      {isSheetOpen && (
        <CorrectionReasonSheet onSubmit={openCorrection} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

/** For a coordinator, on the draft of an author who has lost access. */
export function FinaliseForAuthorButton({ entry }: { entry: Documentation }) {
  const { t } = useTranslation();
  const session = useSession();
  const confirm = useConfirm();
  const name = useUserName()(entry.authorId);
  const finalisation = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('documentation.finalise.title'),
      message: t('documentation.finalise.forAuthor', { name }),
      confirmLabel: t('documentation.finalise.confirm'),
    });
    if (!isConfirmed) return;
    await finaliseEntry(session, entry.id, { revision: entry.revision, signatureIds: entry.signatureIds });
    session.device.playHaptic('success');
  });
  return (
    <Button
      label={t('documentation.finalise.action')}
      icon="lock-closed"
      isLoading={finalisation.isRunning}
      onPress={finalisation.run}
      className="flex-1"
    />
  );
}
