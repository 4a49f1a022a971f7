import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/text-field';

export interface AccountName {
  organisationCode: string;
  username: string;
}

interface AccountFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  /** Called by the keyboard's Next key. */
  onNext(completedField: keyof AccountName): void;
}

export function AccountFields<Values extends AccountName>({ control, onNext }: AccountFieldsProps<Values>) {
  const { t } = useTranslation();
  const getProps = (name: keyof AccountName) =>
    ({
      control,
      name: name as Path<Values>,
      label: t(`account.${name}`),
      autoCapitalize: 'none',
      autoCorrect: false,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => onNext(name),
    }) as const;
  return (
    <>
      <FormTextField {...getProps('organisationCode')} icon="business-outline" />
      <FormTextField {...getProps('username')} icon="person-outline" autoComplete="username" />
    </>
  );
}
