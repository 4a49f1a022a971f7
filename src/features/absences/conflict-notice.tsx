import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Absence } from '@/api/schema';
import { Banner } from '@/components/banner';
import { joinParts } from '@/i18n/format';

import { useAbsenceTexts } from './use-absence-texts';

/** Names the absence that the chosen dates overlap. `onOpen` runs before it opens. */
export function ConflictNotice({ conflict, onOpen }: { conflict: Absence; onOpen?(): void }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDates } = useAbsenceTexts();

  function openConflict() {
    onOpen?.();
    navigate('Absence', { id: conflict.id });
  }

  return (
    <Banner
      tone="danger"
      title={t('errors.absence_overlap')}
      message={joinParts(t(`absences.kinds.${conflict.kind}`), formatDates(conflict))}
      action={{ label: t('absences.openConflict'), onPress: openConflict }}
    />
  );
}
