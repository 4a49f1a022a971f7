import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { Text } from '@/components/text';
import { FormTextField } from '@/components/text-field';
import { useAction } from '@/components/use-action';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useSession } from '@/session/session-context';

import { ColleagueList } from './colleague-list';
import { createGroupSchema, MAX_GROUP_NAME_LENGTH, toggleId } from './group-form';
import { createGroup } from './mutations';

export function NewGroupScreen({ navigation }: RouteProps<'NewGroup'>) {
  const { t } = useTranslation();
  const session = useSession();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createGroupSchema(t)),
    defaultValues: { title: '', memberIds: [] },
  });
  const { field: members, fieldState } = useController({ control, name: 'memberIds' });
  const [createdId, setCreatedId] = useState<string>();
  useDiscardGuard(formState.isDirty && !createdId);
  // Runs after the render that releases the guard.
  useEffect(() => {
    if (createdId) navigation.replace('Thread', { id: createdId });
  }, [createdId, navigation]);

  const creation = useAction(() =>
    handleSubmit(async ({ title, memberIds }) =>
      setCreatedId(await createGroup(session, title, memberIds)),
    )(),
  );

  const toolbar = (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('messages.groupName')}
        maxLength={MAX_GROUP_NAME_LENGTH}
      />
      <View aria-live="polite" className="-mb-1.5">
        <Text variant="caption" weight="bold" color={fieldState.error ? 'danger' : 'foreground'}>
          {fieldState.error?.message ?? t('messages.selectedCount', { count: members.value.length })}
        </Text>
      </View>
    </>
  );
  return (
    <Screen
      title={t('messages.newGroup')}
      leading="close"
      toolbar={toolbar}
      footer={<Button label={t('messages.createGroup')} onPress={creation.run} className="flex-1" />}
      layout="fill"
    >
      <ColleagueList
        selectedIds={members.value}
        onPress={(id) => members.onChange(toggleId(members.value, id))}
      />
    </Screen>
  );
}
