import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, type StyleProp, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { Column } from './Column';
import { Motion } from './Motion';
import { ToastHost, type ToastHostProps } from './ToastHost';

export interface OverlayProps {
  visible: boolean;
  /** Names it for screen readers. */
  title: string;
  /** Called for Android's Back, Escape, VoiceOver's scrub and a tap outside. */
  onClose: () => void;
  children?: ReactNode;
}

interface FrameProps extends OverlayProps, ToastHostProps {
  backdrop?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** What sheets, dialogs and full-screen views share: the system's modal, kept above the keyboard. */
export function Overlay({
  visible,
  title,
  onClose,
  backdrop = 'scrim',
  toastAt,
  style,
  children,
}: FrameProps): ReactElement | null {
  const colors = useColors();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <Motion from={{ opacity: 0 }} to={{ opacity: 1 }} onAccessibilityEscape={onClose} style={styles.fill}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors[backdrop] }]}
        />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
          <Column style={style}>{children}</Column>
        </KeyboardAvoidingView>
        <ToastHost toastAt={toastAt} />
      </Motion>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
