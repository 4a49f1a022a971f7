import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TimeEntry } from '@/api/schema';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { formatDuration } from '@/i18n/format';
import { useAccount, useSession } from '@/session/session-context';

import { finishTimer, toggleTimerPause, type TimerTarget } from './mutations';
import { isUndocumented } from './rules/documentation-link';
import { getWorkedMinutes } from './rules/duration';

/** Returns a function that shows the Time screen, which is a tab for caseworkers only. */
export function useOpenTimeScreen(): () => void {
  const { navigate } = useNavigation();
  const { isCoordinator } = useAccount();
  return () => (isCoordinator ? navigate('TimeTracking') : navigate('Tabs', { screen: 'Time' }));
}

/** The entry's documentation, or a new one that is prefilled from the entry. */
export function getDocumentationRoute({ id, docId, clientId, assignmentId }: TimeEntry) {
  return docId
    ? ({ name: 'Documentation', params: { id: docId } } as const)
    : ({ name: 'DocumentationEditor', params: { clientId, assignmentId, timeEntryId: id } } as const);
}

export function useOpenDocumentation(): (entry: TimeEntry) => void {
  const { navigate } = useNavigation();
  return (entry) => navigate(getDocumentationRoute(entry));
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
