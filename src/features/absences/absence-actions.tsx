import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Absence } from '@/api/schema';
import { Button } from '@/components/button';
import { ListGroup } from '@/components/card';
import { useConfirm } from '@/components/confirm';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { addDays } from '@/lib/dates';
import { useSession } from '@/session/session-context';

import { LastDaySheet, type EndChange } from './last-day-sheet';
import { cancelAbsence } from './mutations';
import type { AbsenceActions } from './rules';

export function AbsenceActionList({ absence, actions }: { absence: Absence; actions: AbsenceActions }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const session = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const [endChange, setEndChange] = useState<EndChange>();
  const isSick = absence.kind === 'sick';
  const isRequested = absence.status === 'requested';
  const cancelLabel = t(isRequested ? 'absences.detail.withdraw' : 'absences.detail.cancel');

  const cancel = useAction(async () => {
    const isConfirmed = await confirm({
      title: cancelLabel,
      message: isRequested ? undefined : t('absences.detail.cancelMessage'),
      confirmLabel: cancelLabel,
      cancelLabel: t('absences.detail.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isPending = (await cancelAbsence(session, absence)) === 'pending';
    showToast({ message: t(isPending ? 'absences.savedOffline' : 'absences.detail.cancelled') });
  });

  function extendAbsence() {
    if (isSick) setEndChange('extend');
    else navigate('AbsenceEditor', { kind: absence.kind, startDate: addDays(absence.endDate, 1) });
  }

  const rows = [
    actions.canEdit && {
      title: t('common.edit'),
      icon: 'create-outline' as const,
      onPress: () => navigate('AbsenceEditor', { id: absence.id }),
    },
    actions.canExtend && {
      title: t('absences.detail.extend'),
      subtitle: isSick ? undefined : t('absences.detail.extendHint'),
      icon: 'arrow-forward-outline' as const,
      onPress: extendAbsence,
    },
    actions.canEndEarly && {
      title: t('absences.detail.endEarly'),
      icon: 'arrow-back-outline' as const,
      onPress: () => setEndChange('endEarly'),
    },
  ].filter((row) => !!row);

  return (
    <>
      {rows.length > 0 && (
        <ListGroup>
          {rows.map(({ icon, ...row }) => (
            <ListItem key={row.title} {...row} leading={<IconTile icon={icon} size={36} />} />
          ))}
        </ListGroup>
      )}
      {actions.canCancel && <Button label={cancelLabel} variant="danger" onPress={cancel.run} />}
      {endChange && (
        <LastDaySheet
          absence={absence}
          change={endChange}
          earliestEndDate={actions.earliestEndDate}
          onClose={() => setEndChange(undefined)}
        />
      )}
    </>
  );
}
