import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '@/i18n/error-text';

import { useToast } from './toast';

/**
 * Runs a button's asynchronous work and ignores a second tap meanwhile. A failure is a toast,
 * or with `showsErrorInPlace` only the returned `error`, for an ErrorBanner.
 */
export function useAction<Input = void>(
  work: (input: Input) => Promise<unknown>,
  { showsErrorInPlace = false } = {},
) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isRunning = useRef(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: work,
    onError(failure) {
      if (!showsErrorInPlace) showToast({ message: getErrorText(t, failure), isError: true });
    },
    onSettled: () => void (isRunning.current = false),
  });

  function run(input: Input): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input);
  }

  return { run, isRunning: isPending, error, resetError: reset };
}
