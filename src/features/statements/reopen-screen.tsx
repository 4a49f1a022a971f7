import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import type { RouteProps } from '@/components/screen-definitions';
import { SheetFrame } from '@/components/sheet';
import { FormTextField } from '@/components/text-field';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useFormat } from '@/i18n/use-format';
import { useSession } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { reopenStatement } from './mutations';

export function ReopenScreen({ route: { params }, navigation }: RouteProps<'ReopenStatement'>) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ reason: z.string().trim().min(1, t('common.required')) })),
    defaultValues: { reason: '' },
  });
  const closeAfterSave = useDiscardGuard(formState.isDirty);
  const reopen = useAction(
    async ({ reason }: { reason: string }) => {
      await reopenStatement(session, params, reason);
      showToast({ message: t('statements.reopened') });
      closeAfterSave();
    },
    { showsErrorInPlace: true },
  );

  return (
    <SheetFrame
      title={t('statements.reopenTitle', { month: useFormat().formatMonth(params.month) })}
      onClose={navigation.goBack}
      footer={
        <Button
          label={t('statements.confirmReopen')}
          isLoading={reopen.isRunning}
          onPress={handleSubmit(reopen.run)}
          className="flex-1"
        />
      }
    >
      <FormTextField
        control={control}
        name="reason"
        label={t('statements.reason')}
        hint={t('statements.reasonHint', { name: useUserName()(params.userId) })}
        multiline
      />
      <ErrorBanner error={reopen.error} />
    </SheetFrame>
  );
}
