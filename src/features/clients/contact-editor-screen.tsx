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
import { useEditedRecord } from '@/session/edited-record';
import { useSession } from '@/session/session-context';

import { createContactSchema, MAX_EMAIL_LENGTH, MAX_PHONE_LENGTH, type ContactValues } from './contact-form';
import { deleteContact, saveContact } from './contact-mutations';

const RELATION_KEYS = [
  'relationMother',
  'relationFather',
  'relationGuardian',
  'relationOffice',
  'relationSchool',
] as const;

export function ContactEditorScreen({ route: { params } }: RouteProps<'ContactEditor'>) {
  const { t } = useTranslation();
  const { device } = useSession();
  const query = useEditedRecord('contact', params.id);
  const [newId] = useState(device.generateId);
  if (params.clientId && !params.id) {
    return (
      <ContactForm
        contact={{ id: newId, clientId: params.clientId, name: '', relation: '', revision: 0 }}
        isNew
      />
    );
  }
  if (query.data?.record)
    return <ContactForm contact={query.data.record} isRejected={query.data.isRejected} />;
  return (
    <Screen title={t('clients.editContact')} leading="close">
      <QueryFallback query={query} />
    </Screen>
  );
}

function ContactForm(props: { contact: Contact; isNew?: boolean; isRejected?: boolean }) {
  // A sync must not advance the revision that the input is based on.
  const [{ contact, isNew, isRejected = false }] = useState(props);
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
      await saveContact(session, { id, clientId, revision, ...values, ...optionalFields }, isRejected);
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
    await deleteContact(session, id, isRejected);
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
      <ErrorBanner error={saving.error} />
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
