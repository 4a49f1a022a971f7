import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from './empty-state';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon="construct-outline"
        title={t('account.crashTitle')}
        message={t('account.crashMessage')}
        action={{ label: t('common.tryAgain'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

/** Replaces `children` after a render error. The session and its outbox live outside and keep running. */
export function CrashBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}
