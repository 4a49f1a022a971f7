import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';

import type { Draft } from '../rules/draft';
import { formatParticipants, parseParticipants } from '../rules/participants';
import { usePeople } from '../use-people';

/** The server's limit for `participants`. */
const MAX_LENGTH = 2000;

interface ParticipantsSheetProps {
  draft: Draft;
  /** Closing the sheet in any way keeps the selection. */
  onClose(participants: string): void;
}

export function ParticipantsSheet({ draft, onClose }: ParticipantsSheetProps) {
  const { t } = useTranslation();
  const people = usePeople(draft.clientId);
  const [participants, setParticipants] = useState(draft.participants);
  const [typedName, setTypedName] = useState('');
  const selectedNames = parseParticipants(participants);
  const offeredNames = new Set([
    ...people.map((person) => person.name),
    ...parseParticipants(draft.participants),
    ...selectedNames,
  ]);
  const withTypedName = typedName.trim()
    ? formatParticipants([...selectedNames, typedName]).slice(0, MAX_LENGTH)
    : participants;

  function toggleName(name: string) {
    const names = selectedNames.includes(name)
      ? selectedNames.filter((other) => other !== name)
      : [...selectedNames, name];
    setParticipants(formatParticipants(names).slice(0, MAX_LENGTH));
  }

  function addTypedName() {
    setParticipants(withTypedName);
    setTypedName('');
  }

  return (
    <Sheet
      title={t('documentation.editor.participants')}
      onClose={() => onClose(withTypedName)}
      footer={<Button label={t('common.done')} onPress={() => onClose(withTypedName)} className="flex-1" />}
    >
      <View className="flex-row flex-wrap gap-x-2">
        {[...offeredNames].map((name) => (
          <Chip
            key={name}
            label={name}
            icon={selectedNames.includes(name) ? 'checkmark' : 'add'}
            isSelected={selectedNames.includes(name)}
            onPress={() => toggleName(name)}
          />
        ))}
      </View>
      <TextField
        label={t('documentation.editor.otherParticipant')}
        placeholder={t('documentation.editor.otherParticipantPlaceholder')}
        value={typedName}
        onChangeText={setTypedName}
        onSubmitEditing={addTypedName}
        submitBehavior="submit"
        autoCapitalize="words"
        autoCorrect={false}
      />
    </Sheet>
  );
}
