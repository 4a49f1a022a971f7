import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/select-field';
import { getRecord } from '@/database/read-records';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { truncateToMinute, type Instant } from '@/lib/dates';
import { useCacheQuery } from '@/session/queries';
import { useAccount } from '@/session/session-context';

import { getAssignmentKindLabel } from './assignment-kind';
import { findCurrentAssignment, listNearbyAssignments } from './current-assignment';

const OPTION_RANGE_MINUTES = 7 * 24 * 60;

interface AssignmentFieldProps {
  clientId: string | undefined;
  /** When the work takes place. The field offers the assignments within a week of it. */
  instant: Instant;
  value: string | undefined;
  onChange(assignmentId: string | undefined): void;
  /** For a new record: the value follows the client's current assignment until the user chooses one. */
  preselectsCurrent?: boolean;
  isDisabled?: boolean;
}

/** Renders nothing while the client has no assignment to offer. It clears a value of another client. */
export function AssignmentField({
  clientId,
  instant,
  value,
  onChange,
  preselectsCurrent,
  isDisabled,
}: AssignmentFieldProps) {
  const { t } = useTranslation();
  const { formatDateTimeRange } = useFormat();
  const { data } = useAssignmentChoices(clientId, truncateToMinute(instant), value);
  const isChosen = useRef(value !== undefined);

  const followChoices = useEffectEvent((choices: NonNullable<typeof data>) => {
    if (choices.isOfOtherClient) isChosen.current = false;
    const keptId = choices.isOfOtherClient ? undefined : value;
    const expectedId = preselectsCurrent && !isChosen.current ? choices.currentId : keptId;
    if (expectedId !== value && !isDisabled) onChange(expectedId);
  });
  const loadedChoices = data?.clientId === clientId ? data : undefined;
  useEffect(() => {
    if (loadedChoices) followChoices(loadedChoices);
  }, [loadedChoices]);

  if (!loadedChoices?.assignments.length) return null;
  const options = loadedChoices.assignments.map(({ id, kind, start, end }) => ({
    value: id,
    label: joinParts(formatDateTimeRange(start, end), getAssignmentKindLabel(t, kind)),
  }));
  return (
    <SelectField<string | undefined>
      label={t('calendar.kinds.assignment')}
      icon="calendar-outline"
      options={[{ value: undefined, label: t('calendar.noAssignment') }, ...options]}
      value={value}
      isDisabled={isDisabled}
      onChange={(assignmentId) => {
        isChosen.current = true;
        onChange(assignmentId);
      }}
    />
  );
}

function useAssignmentChoices(clientId: string | undefined, instant: Date, selectedId: string | undefined) {
  const userId = useAccount().user.id;
  return useCacheQuery({
    key: ['assignmentChoices', clientId, instant, selectedId],
    topics: ['assignment'],
    keepsPreviousData: true,
    async read(database) {
      const selected = selectedId ? await getRecord(database, 'assignment', selectedId) : null;
      const isOfOtherClient = !!selected?.clientId && selected.clientId !== clientId;
      if (!clientId) return { clientId, assignments: [], isOfOtherClient };

      const search = { userId, clientId, instant };
      const assignments = await listNearbyAssignments(database, search, OPTION_RANGE_MINUTES);
      if (selected && !isOfOtherClient && !assignments.some(({ id }) => id === selected.id)) {
        assignments.unshift(selected);
      }
      const currentId = (await findCurrentAssignment(database, search))?.id;
      return { clientId, assignments, isOfOtherClient, currentId };
    },
  });
}
