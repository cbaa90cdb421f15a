import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RowLabel, type RowLabelProps } from '@/components/ui/RowLabel';
import { TouchableRow } from '@/components/ui/TouchableRow';
import { useColors } from '@/hooks/useTheme';

interface ActionRowProps extends RowLabelProps {
  icon: LucideIcon;
  busy?: boolean;
  onPress: () => void;
}

export function ActionRow({ icon: Icon, busy, onPress, ...words }: ActionRowProps): ReactElement {
  const ink = useColors()[words.color ?? 'quiet'];
  return (
    <TouchableRow aria-busy={busy} onPress={() => onPress()} style={styles.row}>
      <RowLabel {...words} />
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : <Icon color={ink} size={22} />}
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
