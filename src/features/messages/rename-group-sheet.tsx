import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Thread } from '@/api/schema';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { FormTextField } from '@/components/text-field';
import { useAction } from '@/components/use-action';
import { useSession } from '@/session/session-context';

import { createGroupSchema, MAX_GROUP_NAME_LENGTH } from './group-form';
import { renameGroup } from './mutations';

export function RenameGroupSheet({ group, onClose }: { group: Thread; onClose(): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createGroupSchema(t).pick({ title: true })),
    defaultValues: { title: group.title ?? '' },
  });
  const saving = useAction(() =>
    handleSubmit(async ({ title }) => {
      await renameGroup(session, group, title);
      onClose();
    })(),
  );
  return (
    <Sheet
      title={t('messages.renameGroup')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saving.run} className="flex-1" />}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('messages.groupName')}
        maxLength={MAX_GROUP_NAME_LENGTH}
        onSubmitEditing={() => saving.run()}
      />
    </Sheet>
  );
}
