import { useTranslation } from 'react-i18next';

import { TextEntrySheet, type TextEntrySheetProps } from './text-entry-sheet';

export function CorrectionReasonSheet(
  props: Pick<TextEntrySheetProps, 'initialText' | 'onSubmit' | 'onClose'>,
) {
  const { t } = useTranslation();
  return (
    <TextEntrySheet
      {...props}
      title={t('documentation.correction.create')}
      label={t('documentation.correction.reason')}
      hint={t('documentation.correction.reasonHint')}
      submitLabel={t('documentation.correction.start')}
    />
  );
}
