import {
  createContext,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '../use-required-context';

interface LayerStack {
  topLayerId: string | undefined;
  /** Returns a function that removes the layer. */
  pushLayer: (layerId: string) => () => void;
}

const LayerStackContext = createContext<LayerStack | null>(null);

/** Shows a phone's modal layers above `children`, which it hides from screen readers meanwhile. */
export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  const [layerIds, setLayerIds] = useState<string[]>([]);
  const pushLayer = useCallback((layerId: string) => {
    setLayerIds((ids) => [...ids, layerId]);
    return () => setLayerIds((ids) => ids.filter((id) => id !== layerId));
  }, []);
  const stack = useMemo(() => ({ topLayerId: layerIds.at(-1), pushLayer }), [layerIds, pushLayer]);
  return (
    <LayerStackContext value={stack}>
      <Portal.Host>
        <View aria-hidden={layerIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </LayerStackContext>
  );
}

/** Registers the calling component as a layer of ModalHost while it is mounted. */
export function useLayerRegistration(): { isTopLayer: boolean } {
  const { topLayerId, pushLayer } = useRequiredContext(LayerStackContext, 'ModalHost');
  const layerId = useId();
  useEffect(() => pushLayer(layerId), [layerId, pushLayer]);
  return { isTopLayer: layerId === topLayerId };
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
