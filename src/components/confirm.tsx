import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks in a sheet and resolves to the answer. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Question & { resolve(isConfirmed: boolean): void }>();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setOpen({ ...question, resolve })),
    [],
  );

  function submitAnswer(isConfirmed: boolean) {
    setOpen(undefined);
    open?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Sheet title={open.title} onClose={() => submitAnswer(false)}>
          {!!open.message && (
            <Text color="foreground-muted" className="pb-2">
              {open.message}
            </Text>
          )}
          <Button
            label={open.confirmLabel}
            variant={open.isDestructive ? 'danger' : 'primary'}
            onPress={() => submitAnswer(true)}
          />
          <Button
            label={open.cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={() => submitAnswer(false)}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
}
