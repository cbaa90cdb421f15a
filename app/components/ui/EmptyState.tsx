import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Parrot } from '@/components/parrot/Parrot';
import type { ParrotPose } from '@/components/parrot/poses';
import { spacing } from '@/constants/theme';
import { useShortScreen } from '@/hooks/useShortScreen';
import { AppText } from './AppText';

export interface EmptyStateProps {
  pose: ParrotPose;
  title: string;
  hint?: string;
  /** What to do next: buttons or chips. */
  children?: ReactNode;
}

/** The parrot with a few words, for an empty, failed or refused state. */
export function EmptyState({ pose, title, hint, children }: EmptyStateProps): ReactElement {
  const short = useShortScreen();
  return (
    <View style={styles.state}>
      <Parrot pose={pose} size={short ? 84 : 136} />
      <AppText role="heading" aria-level={2} variant="heading" centered>
        {title}
      </AppText>
      {hint && (
        <AppText color="quiet" centered>
          {hint}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  actions: { width: '100%', maxWidth: 340, gap: spacing.small, marginTop: spacing.gap },
});
