import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows, spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { useWording } from '@/hooks/useWording';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Overlay, type OverlayProps } from './Overlay';

interface DialogProps extends OverlayProps {
  message?: string;
  confirm?: ButtonProps;
  /** "Cancel" beside a `confirm`, and "Close" without one. */
  closeLabel?: string;
}

export function Dialog({ message, confirm, closeLabel, children, ...overlay }: DialogProps): ReactElement {
  const words = useWording(commonWording);
  const paddingVertical = useSafeAreaInsets().top + spacing.margin;
  return (
    <Overlay {...overlay} toastAt="top" style={[styles.place, { paddingVertical }]}>
      <Card style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {overlay.title}
          </AppText>
          {message && <AppText color="quiet">{message}</AppText>}
          {children}
          {confirm && <Button style={styles.confirm} {...confirm} />}
          <Button
            variant="plain"
            label={closeLabel ?? (confirm ? words.cancel : words.close)}
            onPress={() => overlay.onClose()}
          />
        </ScrollView>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.margin },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 350,
    padding: 0,
    borderRadius: 26,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.small, padding: spacing.large, paddingBottom: spacing.gap },
  confirm: { marginTop: spacing.small },
});
