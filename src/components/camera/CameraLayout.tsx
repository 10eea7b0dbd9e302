import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, sizes, spacing } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import type { CameraControl } from '../../hooks/useCamera';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { BottomBar } from '../ui/BottomBar';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { CameraNotices } from './CameraNotices';
import { Viewfinder } from './Viewfinder';
import { ZoomButton } from './ZoomButton';

interface CameraLayoutProps {
  camera: CameraControl;
  title: ReactNode;
  /** Shown below the title. */
  notices?: ReactNode;
  /** Fills the space of the viewfinder when there is no camera. */
  placeholder: ReactNode;
  onClose: () => void;
  /** The controls at the bottom edge. They stay above the keyboard. */
  children: ReactNode;
}

export function CameraLayout({
  camera,
  title,
  notices,
  placeholder,
  onClose,
  children,
}: CameraLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  useBackButton(onClose, useIsScreenFocused());
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  const { isTorchOn } = camera.viewProps;
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <Screen tone="dark" isFullBleed>
      {camera.isMounted && <Viewfinder {...camera.viewProps} />}
      <View style={[styles.content, safeArea]}>
        <View style={styles.header}>
          <IconButton icon={X} label="Close" variant="dark" onPress={onClose} />
          <View style={styles.title}>{title}</View>
          {camera.problem === null ? (
            <IconButton
              icon={Flashlight}
              label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
              variant={isTorchOn ? 'accent' : 'dark'}
              onPress={camera.toggleTorch}
            />
          ) : (
            <View style={styles.headerSpacer} />
          )}
        </View>
        {/* A tap on a scroll view dismisses the keyboard. */}
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.notices}
        >
          {notices}
          <CameraNotices camera={camera} />
          {camera.problem !== null && placeholder}
        </ScrollView>
        {!isKeyboardOpen && <ZoomButton camera={camera} style={styles.zoom} />}
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <BottomBar style={[styles.controls, { paddingBottom: insets.bottom + spacing.sm }]}>
            {children}
          </BottomBar>
        </KeyboardStickyView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, alignItems: 'center' },
  headerSpacer: { width: sizes.touchTarget },
  notices: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
  zoom: { alignSelf: 'flex-end', marginEnd: spacing.md, marginBottom: spacing.lg },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
