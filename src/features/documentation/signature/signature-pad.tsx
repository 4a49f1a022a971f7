import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Signature, SignatureScope } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { useAction } from '@/components/use-action';
import { buildStopTimerChanges } from '@/features/time/changes';
import { useAccount, useSession } from '@/session/session-context';

import type { DraftEditor } from '../editor/use-draft-editor';
import { formatPath, isSignatureEmpty, type Stroke } from '../rules/signature-path';
import type { Person } from '../use-people';
import { CoveredValues } from './covered-values';
import { SignatureCanvas } from './signature-canvas';
import { SignerFields } from './signer-fields';
import { useSigningPlan, type SigningPlan } from './signing-plan';

export function SignaturePad({ editor, onClose }: { editor: DraftEditor; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { timeZone } = useAccount();
  const { draft } = editor;
  const plan = useSigningPlan(draft);
  const [scope, setScope] = useState<SignatureScope>('attendance');
  const [signer, setSigner] = useState<Person>({ name: '', role: 'parent' });
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [isNameChecked, setIsNameChecked] = useState(false);
  const signerName = signer.name.trim();
  // Close and Android's back button return to the editor instead of leaving it.
  usePreventRemove(true, onClose);
  // On iOS, a stroke from the left edge would count as a back swipe and discard the signature.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  const signing = useAction(async ({ times, timer }: SigningPlan) => {
    setIsNameChecked(true);
    if (!signerName || !(await editor.requestChange(times))) return;
    const signature: Signature = {
      id: session.device.generateId(),
      docId: draft.id,
      clientId: draft.clientId,
      signerName,
      signerRole: signer.role,
      svgPath: formatPath(strokes),
      signedAt: session.device.getNow().toISOString(),
      signatureScope: scope,
    };
    const timerStop =
      timer && times.endedAt
        ? buildStopTimerChanges(session, { ...timer, docId: draft.id }, times.endedAt, timeZone)
        : [];
    await editor.writer.saveDraft({ timerStop, signature });
    session.device.playHaptic('success');
    onClose();
  });

  // A signature that was drawn for one statement does not count for the other.
  function changeScope(nextScope: SignatureScope) {
    setScope(nextScope);
    setStrokes([]);
  }

  const footer = (
    <>
      <Button
        label={t('documentation.signature.clear')}
        variant="secondary"
        onPress={() => setStrokes([])}
        className="flex-1"
      />
      <Button
        label={t('documentation.signature.confirm')}
        icon="checkmark"
        isDisabled={!plan || plan.needsTimerCheck || isSignatureEmpty(strokes)}
        isLoading={signing.isRunning}
        onPress={() => plan && signing.run(plan)}
        className="flex-1"
      />
    </>
  );

  return (
    <Screen title={t('documentation.signature.title')} leading="close" footer={footer}>
      {plan?.needsTimerCheck && (
        <Banner
          icon="timer-outline"
          title={t('documentation.signature.checkTimer')}
          action={{
            label: t('documentation.signature.stopTimer'),
            onPress: () => navigation.navigate('TimeEntryEditor', { id: plan.timer?.id }),
          }}
        />
      )}
      <CoveredValues
        draft={{ ...draft, ...plan?.times }}
        scope={scope}
        stopsTimer={!!plan?.timer && !plan.needsTimerCheck}
        onChangeScope={changeScope}
      />
      <SignerFields
        draft={draft}
        signer={signer}
        nameError={isNameChecked && !signerName ? t('common.required') : undefined}
        onChange={setSigner}
      />
      <SignatureCanvas
        strokes={strokes}
        onChange={setStrokes}
        statement={t(`documentation.signature.statements.${scope}`)}
      />
    </Screen>
  );
}
