import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

type OverlayStore = StoreApi<{ contentById: Record<string, ReactNode> }>;

const OverlayContext = createContext<OverlayStore | null>(null);

/**
 * Draws sheets and dialogs above its children. They are views rather than native modals, so the
 * app lock covers them and one can open while another closes.
 *
 * Without `collapsable={false}`, each change of `aria-hidden` would move the native children to
 * another parent, which rebuilds the screens on Android.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [store] = useState<OverlayStore>(() => createStore(() => ({ contentById: {} })));
  const overlays = Object.entries(useStore(store).contentById);
  return (
    <OverlayContext value={store}>
      <View collapsable={false} className="flex-1" aria-hidden={overlays.length > 0}>
        {children}
      </View>
      {overlays.map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          aria-hidden={index < overlays.length - 1}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Moves `children` to the OverlayHost. Of the screen's own contexts, they keep only its navigation. */
export function Overlay({ children }: { children: ReactNode }) {
  const id = useId();
  const store = use(OverlayContext);
  const navigation = use(NavigationContext);
  useLayoutEffect(() => {
    const content = <NavigationContext value={navigation}>{children}</NavigationContext>;
    store?.setState(({ contentById }) => ({ contentById: { ...contentById, [id]: content } }));
  }, [store, id, navigation, children]);
  useLayoutEffect(
    () => () => store?.setState(({ contentById: { [id]: _removed, ...contentById } }) => ({ contentById })),
    [store, id],
  );
  return null;
}
