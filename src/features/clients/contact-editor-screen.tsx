import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Contact } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button, IconButton } from '@/components/button';
import { Chip, ChipRow } from '@/components/chip';
import { useConfirm } from '@/components/confirm';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { FormTextField } from '@/components/text-field';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useRecord, useRejectedRecord } from '@/session/queries';
import { useSession } from '@/session/session-context';
import type { Rejection } from '@/sync/types';

import { createContactSchema, MAX_EMAIL_LENGTH, MAX_PHONE_LENGTH, type ContactValues } from './contact-form';
import { deleteContact, saveContact } from './contact-mutations';

const RELATION_KEYS = [
  'relationMother',
  'relationFather',
  'relationGuardian',
  'relationOffice',
  'relationSchool',
] as const;

interface EditorStart {
  contact: Contact;
  isNew?: boolean;
  rejection?: Rejection | null;
}

export function ContactEditorScreen({ route: { params } }: RouteProps<'ContactEditor'>) {
  const { t } = useTranslation();
  const { device } = useSession();
  const cached = useRecord('contact', params.id);
  const rejected = useRejectedRecord('contact', params.id);
  // Fixed once, so that a sync neither replaces the input nor advances the revision that it is based on.
  const [start, setStart] = useState<EditorStart | undefined>(() =>
    params.clientId && !params.id
      ? {
          contact: {
            id: device.generateId(),
            clientId: params.clientId,
            name: '',
            relation: '',
            revision: 0,
          },
          isNew: true,
        }
      : undefined,
  );
  const isCurrent = !cached.isFetching && !rejected.isFetching;
  const contact = rejected.data?.record ?? cached.data;
  if (!start && isCurrent && contact) setStart({ contact, rejection: rejected.data?.rejection });

  if (start) return <ContactForm {...start} />;
  return (
    <Screen title={t('clients.editContact')} leading="close">
      <QueryFallback query={{ ...cached, data: isCurrent ? cached.data : undefined }} />
    </Screen>
  );
}

function ContactForm({ contact, isNew, rejection }: EditorStart) {
  const { t } = useTranslation();
  const session = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const { id, clientId, revision, name, relation, phone = '', email = '' } = contact;
  const { control, handleSubmit, setValue, formState } = useForm<ContactValues>({
    resolver: zodResolver(createContactSchema(t)),
    defaultValues: { name, relation, phone, email },
  });
  const typedRelation = useWatch({ control, name: 'relation' });
  const close = useDiscardGuard(formState.isDirty);

  const saving = useAction(
    async (values: ContactValues) => {
      const optionalFields = { phone: values.phone || undefined, email: values.email || undefined };
      await saveContact(session, { id, clientId, revision, ...values, ...optionalFields }, !!rejection);
      close();
      showToast({ message: t('clients.contactSaved') });
    },
    { showsErrorInPlace: true },
  );
  const deletion = useAction(async () => {
    const question = {
      title: t('clients.deleteContactTitle', { name }),
      message: t('clients.deleteContactMessage'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('clients.deleteContact'), isDestructive: true })))
      return;
    await deleteContact(session, id, !!rejection);
    close();
    showToast({ message: t('clients.contactDeleted') });
  });

  return (
    <Screen
      title={t(isNew ? 'clients.addContact' : 'clients.editContact')}
      leading="close"
      actions={
        !isNew && (
          <IconButton icon="trash-outline" label={t('clients.deleteContact')} onPress={deletion.run} />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          isLoading={saving.isRunning}
          onPress={handleSubmit(saving.run)}
          className="flex-1"
        />
      }
    >
      <ErrorBanner error={saving.error ?? rejection} />
      <FormTextField
        control={control}
        name="name"
        label={t('clients.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={isNew}
      />
      <FormTextField control={control} name="relation" label={t('clients.relation')} icon="people-outline" />
      <ChipRow>
        {RELATION_KEYS.map((key) => t(`clients.${key}`)).map((label) => (
          <Chip
            key={label}
            label={label}
            isSelected={label === typedRelation}
            onPress={() => setValue('relation', label, { shouldDirty: true })}
          />
        ))}
      </ChipRow>
      <FormTextField
        control={control}
        name="phone"
        label={t('clients.phone')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="off"
        maxLength={MAX_PHONE_LENGTH}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('clients.email')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_EMAIL_LENGTH}
      />
    </Screen>
  );
}
