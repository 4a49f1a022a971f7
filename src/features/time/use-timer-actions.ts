import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TimeEntry } from '@/api/schema';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { formatDuration } from '@/i18n/format';
import { useSession } from '@/session/session-context';

import { finishTimer, startTimer, toggleTimerPause, type TimerTarget } from './mutations';
import { isUndocumented } from './rules/documentation-link';
import { getWorkedMinutes } from './rules/duration';

export function useStartTimer() {
  const session = useSession();
  return useAction(async (target: TimerTarget) => {
    await startTimer(session, target);
    session.device.playHaptic('impact');
  });
}

/** Returns a function that opens the entry's documentation, or starts it prefilled. */
export function useOpenDocumentation(): (entry: TimeEntry) => void {
  const { navigate } = useNavigation();
  return ({ id, docId, clientId, assignmentId }) =>
    docId
      ? navigate('Documentation', { id: docId })
      : navigate('DocumentationEditor', { clientId, assignmentId, timeEntryId: id });
}

/** `stop.run(target)` switches to `target`. An end that needs the user's check opens the editor instead. */
export function useTimerControls(timer: TimeEntry) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const openDocumentation = useOpenDocumentation();

  const togglePause = useAction(async () => {
    await toggleTimerPause(session, timer);
    session.device.playHaptic('selection');
  });
  const stop = useAction(async (nextTarget: TimerTarget | undefined) => {
    const entry = await finishTimer(session, timer, nextTarget);
    if (!entry) return navigate('TimeEntryEditor', { id: timer.id });
    session.device.playHaptic('success');
    showToast({
      message: t('time.timer.booked', { duration: formatDuration(getWorkedMinutes(entry)) }),
      action: isUndocumented(entry)
        ? { label: t('time.timer.document'), onPress: () => openDocumentation(entry) }
        : undefined,
    });
  });
  return { togglePause, stop };
}
