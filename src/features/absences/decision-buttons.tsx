import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Absence } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { FormTextField } from '@/components/text-field';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useIsOnline, useSession } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { approveAbsence, rejectAbsence } from './mutations';

/** Reject and Approve, for a row. In a recycled list it needs the request's id as its key. */
export function DecisionButtons({ request }: { request: Absence }) {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const name = useUserName()(request.userId);
  const [isRejecting, setIsRejecting] = useState(false);
  const approve = useAction(async () => {
    await approveAbsence(session, request);
    showToast({ message: t('absences.approvals.approved', { name }) });
  });
  return (
    <>
      <Button
        label={t('absences.approvals.reject')}
        variant="outline"
        size="small"
        className="flex-1"
        isDisabled={!isOnline}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        label={t('absences.approvals.approve')}
        size="small"
        className="flex-1"
        isDisabled={!isOnline}
        isLoading={approve.isRunning}
        onPress={approve.run}
      />
      {isRejecting && <RejectSheet request={request} onClose={() => setIsRejecting(false)} />}
    </>
  );
}

function RejectSheet({ request, onClose }: { request: Absence; onClose(): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const name = useUserName()(request.userId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ reason: z.string().trim().min(1, t('common.required')) })),
    defaultValues: { reason: '' },
  });
  const reject = useAction(
    async ({ reason }: { reason: string }) => {
      await rejectAbsence(session, request, reason);
      showToast({ message: t('absences.approvals.rejected') });
      onClose();
    },
    { showsErrorInPlace: true },
  );
  const title = t('absences.approvals.rejectTitle');
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={title}
          variant="danger"
          className="flex-1"
          isLoading={reject.isRunning}
          onPress={handleSubmit(reject.run)}
        />
      }
    >
      <FormTextField
        control={control}
        name="reason"
        label={t('absences.approvals.reason')}
        hint={t('absences.approvals.reasonHint', { name })}
        multiline
      />
      <ErrorBanner error={reject.error} />
    </Sheet>
  );
}
