import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Activity } from '@/api/schema';
import { Button, type ButtonProps } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { useNow } from '@/device/device-context';
import { AssignmentField } from '@/features/calendar/assignment-field';
import { ClientField } from '@/features/clients/client-picker';

import { ActivityControl } from './activity-control';
import type { TimerTarget } from './mutations';

interface TimerTargetSheetProps {
  title: string;
  initialTarget: Partial<TimerTarget>;
  submitButton: Pick<ButtonProps, 'label' | 'icon'>;
  onSubmit(target: TimerTarget): void;
  onClose(): void;
  /** Shown below the fields. */
  children?: ReactNode;
}

/** Asks what a timer books: activity, client and assignment. */
export function TimerTargetSheet({
  title,
  initialTarget,
  submitButton,
  onSubmit,
  onClose,
  children,
}: TimerTargetSheetProps) {
  const { t } = useTranslation();
  const now = useNow();
  const [activity, setActivity] = useState<Activity>(initialTarget.activity ?? 'direct_contact');
  const [clientId, setClientId] = useState(initialTarget.clientId);
  const [assignmentId, setAssignmentId] = useState(initialTarget.assignmentId);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitTarget() {
    setIsSubmitted(true);
    if (clientId) onSubmit({ clientId, assignmentId, activity });
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button {...submitButton} onPress={submitTarget} className="flex-1" />}
    >
      <ActivityControl value={activity} onChange={setActivity} />
      <ClientField
        value={clientId}
        onChange={setClientId}
        error={isSubmitted && !clientId ? t('errors.client_required') : undefined}
      />
      <AssignmentField
        clientId={clientId}
        instant={now}
        value={assignmentId}
        onChange={setAssignmentId}
        preselectsCurrent
      />
      {children}
    </Sheet>
  );
}
