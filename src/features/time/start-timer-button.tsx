import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, useStackedButtonClasses, type ButtonVariant } from '@/components/button';
import { joinClasses } from '@/components/class-names';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';
import { findCurrentAssignment } from '@/features/calendar/current-assignment';
import { useSession } from '@/session/session-context';

import { startTimer } from './mutations';
import { useRunningTimer } from './queries';

interface StartTimerButtonProps {
  clientId: string;
  /** Defaults to the user's current assignment for this client. */
  assignmentId?: string;
  variant?: ButtonVariant;
  /** For layout only, such as `flex-1`. */
  className?: string;
}

/** Starts direct contact in one tap. While a timer runs it is disabled and says why. */
export function StartTimerButton({
  clientId,
  assignmentId,
  variant = 'secondary',
  className,
}: StartTimerButtonProps) {
  const { t } = useTranslation();
  const isTimerRunning = !!useRunningTimer().data;
  const session = useSession();
  const stackedClasses = useStackedButtonClasses();
  const start = useAction(async () => {
    const search = { userId: session.userId, clientId, instant: session.device.getNow() };
    const currentId = assignmentId ?? (await findCurrentAssignment(session.database, search))?.id;
    await startTimer(session, { clientId, assignmentId: currentId });
    session.device.playHaptic('impact');
  });
  return (
    <View className={joinClasses('gap-1', stackedClasses, className)}>
      <Button
        label={t('time.timer.startTimer')}
        icon="play"
        variant={variant}
        isDisabled={isTimerRunning}
        onPress={start.run}
      />
      {isTimerRunning && (
        <Text
          aria-live="polite"
          variant="small"
          color={variant === 'accent' ? 'on-hero-muted' : 'foreground-muted'}
          className="text-center"
        >
          {t('errors.timer_already_running')}
        </Text>
      )}
    </View>
  );
}
