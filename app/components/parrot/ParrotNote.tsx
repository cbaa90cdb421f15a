import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { RowLabel, type RowLabelProps } from '@/components/ui/RowLabel';
import { spacing } from '@/constants/theme';
import { Parrot } from './Parrot';
import type { ParrotPose } from './poses';

interface ParrotNoteProps extends RowLabelProps {
  pose: ParrotPose;
  /** Goes at the right-hand end. */
  children?: ReactNode;
}

/** A small parrot beside two lines, on peach. */
export function ParrotNote({ pose, children, ...words }: ParrotNoteProps): ReactElement {
  return (
    <Card tone="peach" style={styles.note}>
      <Parrot pose={pose} size={56} />
      <RowLabel {...words} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: spacing.small },
});
