import { useMutation } from '@tanstack/react-query';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useSession } from '@/session/session-context';
import { useColors } from '@/theme/theme-provider';

/** Android's ScrollView passes itself in as `children`, so all props are forwarded. A failure shows in the sync pill. */
export function SyncRefreshControl(props: Partial<RefreshControlProps>) {
  const { sync } = useSession();
  const colors = useColors();
  const { mutate, isPending } = useMutation({ mutationFn: sync.syncNow });
  return (
    <RefreshControl
      {...props}
      refreshing={isPending}
      onRefresh={() => mutate()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
