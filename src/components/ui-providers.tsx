import type { ReactNode } from 'react';

import { ConfirmProvider } from './confirm';
import { OverlayHost } from './overlay';
import { ToastProvider } from './toast';

/** Toasts, sheets and confirmations, in the order in which they stack. */
export function UiProviders({ children }: { children: ReactNode }) {
  return (
    <ToastProvider>
      <OverlayHost>
        <ConfirmProvider>{children}</ConfirmProvider>
      </OverlayHost>
    </ToastProvider>
  );
}
