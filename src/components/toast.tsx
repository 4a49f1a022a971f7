import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LinkButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 6_000;
/** Clears the tab bar with the timer bar, and a screen's footer. */
const BOTTOM_OFFSET = 116;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(undefined),
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          pointerEvents={toast.action ? 'auto' : 'none'}
          style={{ position: 'absolute', left: 16, right: 16, bottom: insets.bottom + BOTTOM_OFFSET }}
        >
          <View role="status" className="flex-row items-center gap-2.5 rounded-2xl bg-foreground px-4 py-3">
            <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color="background" />
            <Text color="background" className="flex-1">
              {toast.message}
            </Text>
            {toast.action && (
              <LinkButton label={toast.action.label} color="primary-soft" onPress={runAction} />
            )}
          </View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}
