import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/api/schema';
import { Banner, NeedsConnectionBanner } from '@/components/banner';
import { Button, type ButtonProps } from '@/components/button';
import { Pill } from '@/components/pill';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useFormat } from '@/i18n/use-format';
import { useIsOnline, useSession } from '@/session/session-context';

import { acceptAssignment, declineAssignment, takeBackAssignment } from './mutations';
import { useFit } from './queries';

interface AssignmentProps {
  assignment: Assignment;
}

export function FitPill({ assignment }: AssignmentProps) {
  const { t } = useTranslation();
  const fit = useFit(assignment);
  if (!fit) return null;
  if (fit.isAbsent) return <Pill tone="danger" label={t('pool.fit.absent')} />;
  if (!fit.clash) return <Pill tone="primary" icon="checkmark" label={t('pool.fit.free')} />;
  return (
    <Pill
      tone="warning"
      label={t(fit.clash.kind === 'assignment' ? 'pool.fit.assignment' : 'pool.fit.appointment')}
    />
  );
}

/** The long form of FitPill. It also says why Accept is disabled offline. */
export function FitNotice({ assignment }: AssignmentProps) {
  const { t } = useTranslation();
  const { formatDateTimeRange } = useFormat();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const fit = useFit(assignment);
  const isOwnRelease = assignment.releasedBy === userId;
  if (!fit) return null;
  if (fit.isAbsent) return <Banner icon="remove-circle-outline" title={t('pool.fit.absent')} />;
  return (
    <>
      {!isOnline && !isOwnRelease && <NeedsConnectionBanner message={t('pool.acceptOffline')} />}
      {fit.clash && (
        <Banner
          title={t('calendar.clashHint', { title: fit.clash.title })}
          message={formatDateTimeRange(fit.clash.start, fit.clash.end)}
        />
      )}
      {!fit.clash && !isOwnRelease && (
        <Banner tone="primary" icon="checkmark-circle" title={t('pool.fit.free')} />
      )}
    </>
  );
}

/** Take back for the releaser. For others Accept, and Decline if the request is addressed to them. */
export function TakeOverButtons({ assignment, size }: AssignmentProps & Pick<ButtonProps, 'size'>) {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const isAbsent = useFit(assignment)?.isAbsent;
  const layout = { size, className: size === 'small' ? 'px-5' : 'flex-1' };

  const accept = useAction(async () => {
    await acceptAssignment(session, assignment.id);
    session.device.playHaptic('success');
    showToast({ message: t('pool.accepted') });
  });
  const decline = useAction(async () => {
    await declineAssignment(session, assignment);
    showToast({ message: t('pool.declined') });
  });
  const takeBack = useAction(async () => {
    await takeBackAssignment(session, assignment);
    showToast({ message: t('pool.takenBack') });
  });

  if (assignment.releasedBy === session.userId) {
    const hasLostClient = assignment.poolCause === 'access_ended' && !assignment.clientId;
    return (
      <Button
        {...layout}
        label={t('pool.takeBack')}
        variant="secondary"
        isDisabled={isAbsent || hasLostClient}
        onPress={takeBack.run}
      />
    );
  }
  return (
    <>
      {assignment.coverRecipientId === session.userId && (
        <Button {...layout} label={t('pool.decline')} variant="outline" onPress={decline.run} />
      )}
      <Button
        {...layout}
        label={t('pool.accept')}
        isDisabled={!isOnline || isAbsent}
        isLoading={accept.isRunning}
        onPress={accept.run}
      />
    </>
  );
}
