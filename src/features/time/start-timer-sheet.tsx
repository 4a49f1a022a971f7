import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/banner';
import { useAction } from '@/components/use-action';
import { useSession } from '@/session/session-context';

import { startTimer, type TimerTarget } from './mutations';
import { TimerTargetSheet } from './timer-target-sheet';

/** `clientId` is preselected. */
export function StartTimerSheet({ clientId, onClose }: { clientId?: string; onClose(): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const start = useAction(
    async (target: TimerTarget) => {
      await startTimer(session, target);
      session.device.playHaptic('impact');
      onClose();
    },
    { showsErrorInPlace: true },
  );
  return (
    <TimerTargetSheet
      title={t('time.timer.newTimer')}
      initialTarget={{ clientId }}
      submitButton={{ label: t('time.timer.startTimer'), icon: 'play' }}
      onSubmit={start.run}
      onClose={onClose}
    >
      <ErrorBanner error={start.error} />
    </TimerTargetSheet>
  );
}
