import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { StartTimerSheet } from '@/features/time/start-timer-sheet';

/** The hero card's Start for work that no assignment describes, so it asks first. `clientId` is preselected. */
export function ChooseTimerButton({ clientId }: { clientId?: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('time.timer.startTimer')}
        icon="play"
        variant="accent"
        onPress={() => setIsOpen(true)}
        className="flex-1"
      />
      {isOpen && <StartTimerSheet clientId={clientId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
