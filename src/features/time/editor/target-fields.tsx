import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/list-item';
import { ListGroup } from '@/components/card';
import { AssignmentField } from '@/features/calendar/assignment-field';
import { ClientField } from '@/features/clients/client-picker';
import { useClients } from '@/features/clients/queries';

import { ActivityControl } from '../activity-control';
import { useEntryTitle } from '../use-entry-title';
import type { Draft } from './draft';
import type { TimeEntryForm } from './use-time-entry-form';

/** What the time was spent on: activity, client and assignment. */
export function TargetFields({ state, mode }: { state: TimeEntryForm; mode: Draft['mode'] }) {
  const { t } = useTranslation();
  const { form, values, setValues, entry } = state;
  const clientsById = useClients().data?.clientsById;
  const title = useEntryTitle()(entry);
  const isClientLost =
    !!entry.clientFileNumber && !!entry.clientId && clientsById?.has(entry.clientId) === false;
  return (
    <>
      <ActivityControl
        value={values.activity}
        onChange={(activity) => setValues({ activity })}
        offersInternal={mode !== 'stop'}
      />
      {isClientLost && (
        <ListGroup>
          <DetailRow label={t('clients.client')} value={title} />
        </ListGroup>
      )}
      {!isClientLost && values.activity !== 'internal' && (
        <>
          <ClientField
            value={values.clientId}
            onChange={(clientId) => setValues({ clientId })}
            error={form.formState.errors.clientId?.message}
          />
          <AssignmentField
            clientId={values.clientId}
            instant={entry.start}
            value={values.assignmentId}
            onChange={(assignmentId) =>
              form.setValue('assignmentId', assignmentId, { shouldDirty: mode !== 'add' })
            }
            preselectsCurrent={mode === 'add'}
          />
        </>
      )}
    </>
  );
}
