import { createContext, use, useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { useLook } from '@/theme';
import { HIDDEN } from './hidden';

/** What covers the app, such as the lock screen; null while it is open. */
export const VeilContext = createContext<ReactNode>(null);

/** True while the app is covered. A native modal that is not a `Sheet` must close meanwhile. */
export const useIsVeiled = (): boolean => use(VeilContext) !== null;

const TopmostContext = createContext(true);
export const useIsTopmostLayer = (): boolean => use(TopmostContext);

const useModalLayers = create<string[]>(() => []);

/**
 * Hides its content from eyes, fingers and screen readers while the app is covered, but keeps it
 * mounted, so half-done work survives. A modal lies above the app's root, so each wraps its own
 * content, and the topmost shows the cover.
 */
export function Veiled({ modal, children }: { modal?: boolean; children: ReactNode }) {
  const cover = use(VeilContext);
  const { colors } = useLook();
  const id = useId();
  const topmost = useModalLayers((layers) => layers.at(-1) === (modal ? id : undefined));

  useEffect(() => {
    if (!modal) return;
    useModalLayers.setState((layers) => [...layers, id], true);
    return () => useModalLayers.setState((layers) => layers.filter((layer) => layer !== id), true);
  }, [id, modal]);

  const covered = cover !== null;
  return (
    <View style={styles.fill}>
      <View aria-hidden={covered} collapsable={false} style={[styles.fill, covered && HIDDEN]}>
        <TopmostContext value={topmost}>{children}</TopmostContext>
      </View>
      {covered && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>
          {topmost && cover}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
