import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { useColors } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  onFocus?: () => void;
}

export function SearchField({ label, value, onChange, onFocus }: SearchFieldProps): ReactElement {
  const words = useWording(commonWording);
  return (
    <Card style={styles.box}>
      <Search color={useColors().quiet} size={20} />
      <TextField
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} iconSize={20} label={words.clearSearch} onPress={() => onChange('')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: 0,
    paddingLeft: 14,
    borderRadius: radius.field,
  },
  input: { flex: 1, minHeight: 46 },
});
