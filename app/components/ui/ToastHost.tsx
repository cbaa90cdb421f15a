import { type ReactElement, useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadows, spacing } from '@/constants/theme';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { themedStyles } from '@/hooks/useTheme';
import { enterStage, useStage } from '@/stores/stage';
import { dismissToast, useToast } from '@/stores/toast';
import { AppText } from './AppText';
import { Motion } from './Motion';
import { TextButton } from './TextButton';

const ABOVE_TAB_BAR = 100;

export interface ToastHostProps {
  /** `top` is for where buttons lie in the toast's usual place. */
  toastAt?: 'top' | 'bottom';
}

/** Draws the toast. An overlay covers the root's host, so each has its own, and the topmost draws. */
export function ToastHost({ toastAt = 'bottom' }: ToastHostProps): ReactElement | null {
  const styles = useStyles();
  const id = useId();
  const topmost = useStage((stage) => stage.toastHosts.at(-1) === id);
  const toast = useToast((state) => state.toast);
  const keyboardHeight = useKeyboardHeight();
  const insets = useSafeAreaInsets();
  const distances = {
    top: insets.top + spacing.small,
    bottom: Math.max(insets.bottom + ABOVE_TAB_BAR, keyboardHeight + spacing.gap),
  };
  useEffect(() => enterStage('toastHosts', id), [id]);

  if (!toast || !topmost) return null;
  const { message, action } = toast;
  const act = (): void => {
    dismissToast();
    action?.onPress();
  };
  return (
    <View
      style={[
        styles.place,
        action ? styles.touchable : styles.untouchable,
        toast.centred ? styles.centred : { [toastAt]: distances[toastAt] },
      ]}
    >
      <Motion
        key={message}
        role="alert"
        from={{ opacity: 0, translateY: 12 }}
        to={{ opacity: 1, translateY: 0 }}
        style={styles.toast}
      >
        <AppText variant="chip" color="onToast" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <TextButton label={action.label} color="toastAction" onPress={act} style={styles.action} />
        )}
      </Motion>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', left: spacing.margin, right: spacing.margin, alignItems: 'center' },
  centred: { top: 0, bottom: ABOVE_TAB_BAR, justifyContent: 'center' },
  touchable: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.margin,
    paddingHorizontal: 18,
    borderRadius: radius.field,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: { maxWidth: '55%' },
}));
