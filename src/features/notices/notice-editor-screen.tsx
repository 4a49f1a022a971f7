import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Notice } from '@/api/schema';
import { Button } from '@/components/button';
import { ListGroup } from '@/components/card';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { SwitchRow } from '@/components/switch-row';
import { FormTextField } from '@/components/text-field';
import { useAction } from '@/components/use-action';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useEditedRecord } from '@/session/edited-record';
import { useAccount, useSession } from '@/session/session-context';

import { buildNewNotice, saveNotice } from './mutations';

const MAX_TITLE_LENGTH = 200;
const MAX_BODY_LENGTH = 2000;

interface EditStart {
  notice: Notice;
  replacesRejected: boolean;
}

export function NoticeEditorScreen({ route }: RouteProps<'NoticeEditor'>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const session = useSession();
  const { organisation } = useAccount();
  const query = useEditedRecord('notice', id);
  // Fixed once loaded, so that a pull neither moves the revision nor closes the form.
  const [start, setStart] = useState<EditStart | undefined>(() =>
    id ? undefined : { notice: buildNewNotice(session, organisation.id), replacesRejected: false },
  );
  if (!start && query.data?.record)
    setStart({ notice: query.data.record, replacesRejected: query.data.isRejected });

  if (start) return <NoticeForm {...start} />;
  return (
    <Screen title={t('notices.editNotice')} leading="close">
      <QueryFallback query={query} />
    </Screen>
  );
}

function NoticeForm({ notice, replacesRejected }: EditStart) {
  const { t } = useTranslation();
  const session = useSession();
  const isNew = notice.revision === 0;
  const schema = z.object({
    title: z.string().trim().min(1, t('common.required')),
    body: z
      .string()
      .trim()
      .min(1, t('common.required'))
      .max(MAX_BODY_LENGTH, t('notices.bodyTooLong', { maxLength: MAX_BODY_LENGTH })),
    pinned: z.boolean(),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { title: notice.title, body: notice.body, pinned: notice.pinned },
  });
  const { field: pinned } = useController({ control, name: 'pinned' });
  const close = useDiscardGuard(formState.isDirty);
  const saving = useAction(() =>
    handleSubmit(async (values) => {
      await saveNotice(session, { ...notice, ...values }, replacesRejected);
      close();
    })(),
  );

  return (
    <Screen
      title={t(isNew ? 'notices.newNotice' : 'notices.editNotice')}
      leading="close"
      footer={
        <Button label={t(isNew ? 'notices.post' : 'common.save')} onPress={saving.run} className="flex-1" />
      }
    >
      <FormTextField control={control} name="title" label={t('notices.title')} maxLength={MAX_TITLE_LENGTH} />
      <FormTextField
        control={control}
        name="body"
        label={t('notices.body')}
        hint={t('notices.audienceHint')}
        multiline
        // Pasted text is never cut silently; the schema asks to shorten it.
        maxLength={undefined}
        style={{ minHeight: 180 }}
      />
      <ListGroup>
        <SwitchRow
          label={t('notices.pin')}
          description={t('notices.pinDescription')}
          value={pinned.value}
          onChange={pinned.onChange}
        />
      </ListGroup>
    </Screen>
  );
}
