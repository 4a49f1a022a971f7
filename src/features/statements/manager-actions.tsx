import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, NeedsConnectionBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { useConfirm } from '@/components/confirm';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useFormat } from '@/i18n/use-format';
import { getMonthOfDay, type Month } from '@/lib/dates';
import { useIsOnline, useSession } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { lockStatement, lockSubmittedStatements, type StatementKey } from './mutations';

export function useHasMonthEnded(month: Month): boolean {
  return month < getMonthOfDay(useFormat().today);
}

/** Says why Lock is disabled. */
export function LockHint({ month }: { month: Month }) {
  const { t } = useTranslation();
  const hasMonthEnded = useHasMonthEnded(month);
  if (!useIsOnline()) return <NeedsConnectionBanner />;
  return hasMonthEnded ? null : (
    <Banner tone="neutral" icon="time-outline" title={t('errors.month_not_ended')} />
  );
}

interface LockButtonProps {
  label: string;
  month: Month;
  question: string;
  /** Resolves to the number of statements that it locked. */
  lock(): Promise<number>;
}

function LockButton({ label, month, question, lock }: LockButtonProps) {
  const { t } = useTranslation();
  const { device } = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const hasMonthEnded = useHasMonthEnded(month);
  const action = useAction(async () => {
    const count = await lock();
    device.playHaptic('success');
    showToast({ message: t('statements.lockedCount', { count }) });
  });

  async function confirmAndLock() {
    const isConfirmed = await confirm({
      title: question,
      message: t('statements.lockMessage'),
      confirmLabel: t('statements.confirmLock'),
    });
    if (isConfirmed) action.run();
  }

  return (
    <Button
      label={label}
      icon="lock-closed"
      isDisabled={!isOnline || !hasMonthEnded}
      isLoading={action.isRunning}
      onPress={confirmAndLock}
      className="flex-1"
    />
  );
}

/** The footer of a submitted statement. */
export function ManagerActions({ userId, month }: StatementKey) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const session = useSession();
  const question = t('statements.lockQuestion', {
    month: useFormat().formatMonth(month),
    name: useUserName()(userId),
  });
  return (
    <>
      <Button
        label={t('statements.reopen')}
        variant="secondary"
        isDisabled={!useIsOnline()}
        onPress={() => navigate('ReopenStatement', { userId, month })}
        className="flex-1"
      />
      <LockButton
        label={t('statements.lock')}
        month={month}
        question={question}
        lock={() => lockStatement(session, { userId, month }).then(() => 1)}
      />
    </>
  );
}

/** Locks only the statements that the manager sees, not one that arrives during the confirmation. */
export function LockAllButton({ month, userIds }: { month: Month; userIds: string[] }) {
  const { t } = useTranslation();
  const session = useSession();
  const count = userIds.length;
  return (
    <LockButton
      label={t('statements.lockAll', { count })}
      month={month}
      question={t('statements.lockAllQuestion', { count, month: useFormat().formatMonth(month) })}
      lock={() => lockSubmittedStatements(session, month, userIds)}
    />
  );
}
