import { createConfig } from '@gluestack-style/react';
import { GluestackUIProvider } from '@gluestack-ui/themed';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { OverlayStoreContext, createOverlayStore } from '@/stores/overlay-store';
import { space } from '@/theme/tokens';
import { MenuSheet } from './MenuSheet';
import { QuestionDialog } from './QuestionDialog';
import { Toast } from './Toast';

const gluestackConfig = createConfig({ aliases: {}, tokens: { space } });

/** Draws the toast, question or menu that `useOverlays` asks for, over its children. */
export function Overlays({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createOverlayStore);
  const { layerCount, toast, question, menu } = useStore(store);

  return (
    <OverlayStoreContext value={store}>
      <GluestackUIProvider config={gluestackConfig}>
        {/* A layer only covers the screen, so a screen reader could still reach what is under it. */}
        <View aria-hidden={layerCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
        {menu && <MenuSheet {...menu} />}
        {question && <QuestionDialog {...question} />}
      </GluestackUIProvider>
      {toast && <Toast toast={toast} onDone={() => store.setState({ toast: null })} />}
    </OverlayStoreContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
