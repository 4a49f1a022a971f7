import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './confirm';

/** Asks before a screen with unsaved input closes. The returned function closes it after a save, without asking. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canClose =
      isSaved.current ||
      (await confirm({
        title: t('common.discardInputTitle'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (canClose) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isSaved.current = true;
    navigation.goBack();
  }, [navigation]);
}
