import { useTranslation } from 'react-i18next';

import type { SignerRole } from '@/api/schema';
import { IconButton } from '@/components/button';
import { Chip, ChipRow } from '@/components/chip';
import { Field } from '@/components/field';
import { SegmentedControl } from '@/components/segmented-control';
import { TextField } from '@/components/text-field';

import type { Draft } from '../rules/draft';
import { parseParticipants } from '../rules/participants';
import { usePeople, type Person } from '../use-people';

const signerRoles: SignerRole[] = ['parent', 'guardian', 'client', 'other'];

interface SignerFieldsProps {
  draft: Draft;
  signer: Person;
  nameError: string | undefined;
  onChange(signer: Person): void;
}

/** The suggestions disappear with the choice, so that the signer does not read the client's contacts. */
export function SignerFields({ draft, signer, nameError, onChange }: SignerFieldsProps) {
  const { t } = useTranslation();
  const people = usePeople(draft.clientId);
  const participantNames = parseParticipants(draft.participants);
  const participants = participantNames.map(
    (name): Person => people.find((person) => person.name === name) ?? { name, role: 'other' },
  );
  const suggestions = [
    ...participants,
    ...people.filter((person) => !participantNames.includes(person.name)),
  ];
  return (
    <>
      <TextField
        label={t('documentation.signature.name')}
        icon="person-outline"
        value={signer.name}
        error={nameError}
        onChangeText={(name) => onChange({ ...signer, name })}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        trailing={
          !!signer.name && (
            <IconButton
              icon="close-circle"
              variant="ghost"
              label={t('documentation.signature.changeSigner')}
              onPress={() => onChange({ ...signer, name: '' })}
              className="-mr-3"
            />
          )
        }
      />
      {!signer.name && (
        <ChipRow>
          {suggestions.map((person, index) => (
            <Chip key={index} label={person.name} onPress={() => onChange(person)} />
          ))}
        </ChipRow>
      )}
      <Field label={t('documentation.signature.role')}>
        <SegmentedControl
          options={signerRoles.map((value) => ({
            value,
            label: t(`documentation.signature.roles.${value}`),
          }))}
          value={signer.role}
          onChange={(role) => onChange({ ...signer, role })}
        />
      </Field>
    </>
  );
}
