import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IsLockedContext, useLockState } from '@/session/app-lock';

import { LockScreen } from './lock-screen';

/** Mounts `children` at the first unlock. Later locks only cover them, so that open forms keep their input. */
export function AppLock({ startsLocked, children }: { startsLocked: boolean; children: ReactNode }) {
  const { isLocked, unlock } = useLockState(startsLocked);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!startsLocked);
  return (
    <IsLockedContext value={isLocked}>
      <View
        // Keeps the native screens under one parent when the lock changes.
        collapsable={false}
        className="flex-1"
        aria-hidden={isLocked}
        pointerEvents={isLocked ? 'none' : 'auto'}
        style={{ opacity: isLocked ? 0 : 1 }}
      >
        {hasBeenUnlocked && children}
      </View>
      {isLocked && (
        <LockScreen
          onUnlock={() => {
            setHasBeenUnlocked(true);
            unlock();
          }}
        />
      )}
    </IsLockedContext>
  );
}
