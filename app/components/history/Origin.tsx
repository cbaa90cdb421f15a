import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowLabel } from '@/components/ui/RowLabel';
import { spacing } from '@/constants/theme';
import { formatDate } from '@/domain/dates';
import type { SourceType } from '@/domain/history';
import { useAppLanguage } from '@/hooks/useAppLanguage';
import { useDayName } from '@/hooks/useDayName';
import { SourceBadge } from './SourceBadge';

interface OriginProps {
  type: SourceType;
  label: string;
  /** An ISO time. */
  at: string;
}

/** How and when a record was made. */
export function Origin({ type, label, at }: OriginProps): ReactElement {
  const language = useAppLanguage();
  const date = new Date(at);
  return (
    <View style={styles.origin}>
      <SourceBadge type={type} />
      <RowLabel label={label} hint={`${useDayName(date)} · ${formatDate(date, 'time', language)}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
});
