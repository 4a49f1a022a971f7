import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Assignment } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { SelectField } from '@/components/select-field';
import { FormTextField } from '@/components/text-field';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useStaffOptions } from '@/features/calendar/staff-options';
import { useOfferBookingCancellation } from '@/features/fleet/cancel-bookings-offer';
import { useRecord } from '@/session/queries';
import { useIsOnline, useSession } from '@/session/session-context';

import { releaseAssignment } from './mutations';
import { PoolCard } from './pool-card';

function createReleaseSchema(t: TFunction) {
  return z.object({
    poolReason: z.string().trim().min(1, t('pool.reasonRequired')),
    handoverNote: z.string().trim(),
    /** The empty string opens the assignment to everyone. */
    coverRecipientId: z.string(),
  });
}

type ReleaseValues = z.infer<ReturnType<typeof createReleaseSchema>>;

export function ReleaseScreen({ route }: RouteProps<'ReleaseAssignment'>) {
  const { t } = useTranslation();
  const query = useRecord('assignment', route.params.id);
  if (query.data) return <ReleaseForm assignment={query.data} />;
  return (
    <Screen leading="close" title={t('pool.release')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function ReleaseForm({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const offerBookingCancellation = useOfferBookingCancellation();
  const colleagues = useStaffOptions().filter(
    ({ value }) => value !== session.userId && value !== assignment.ownerId,
  );
  const { control, handleSubmit, formState } = useForm<ReleaseValues>({
    resolver: zodResolver(createReleaseSchema(t)),
    defaultValues: {
      poolReason: (assignment.status === 'pooled' && assignment.poolReason) || '',
      handoverNote: assignment.handoverNote ?? '',
      coverRecipientId: assignment.coverRecipientId ?? '',
    },
  });
  const { value: recipientId, onChange: changeRecipient } = useController({
    control,
    name: 'coverRecipientId',
  }).field;
  const closeScreen = useDiscardGuard(formState.isDirty);

  const release = useAction(
    async (values: ReleaseValues) => {
      await releaseAssignment(session, assignment, { ...values, coverRecipientId: recipientId || undefined });
      closeScreen();
      await offerBookingCancellation({ assignmentId: assignment.id });
      const sentMessage = t(recipientId ? 'pool.requested' : 'pool.released');
      showToast({ message: isOnline ? sentMessage : t('pool.releasedOffline') });
    },
    { showsErrorInPlace: true },
  );

  return (
    <Screen
      leading="close"
      title={t('pool.release')}
      footer={
        <Button
          label={t(recipientId ? 'pool.sendRequest' : 'pool.release')}
          isLoading={release.isRunning}
          onPress={handleSubmit((values) => release.run(values))}
          className="flex-1"
        />
      }
    >
      <PoolCard isStatic assignment={assignment} />
      <FormTextField
        control={control}
        name="poolReason"
        label={t('pool.reason')}
        hint={t('pool.reasonHint')}
      />
      <SelectField
        label={t('pool.recipient')}
        icon="people-outline"
        hint={recipientId ? t('pool.recipientHint') : undefined}
        options={[{ value: '', label: t('pool.everyone') }, ...colleagues]}
        value={recipientId}
        onChange={changeRecipient}
      />
      <FormTextField
        control={control}
        name="handoverNote"
        label={t('calendar.handoverNote')}
        placeholder={t('common.optional')}
        hint={t('pool.handoverHint')}
        multiline
      />
      <ErrorBanner error={release.error} />
    </Screen>
  );
}
