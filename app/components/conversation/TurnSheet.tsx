import type { Language } from '@lorito/contract';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { radius, spacing, typography } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { halfWording } from '@/constants/wording/conversation';
import { themedStyles } from '@/hooks/useTheme';
import type { TurnEditor } from '@/hooks/useTurnEditor';

/** Types or corrects a turn. It is upright for both halves, as the keyboard is. */
export function TurnSheet({ language, editor }: { language: Language; editor: TurnEditor }): ReactElement {
  const styles = useStyles();
  const words = halfWording[language];
  const title = editor.subject === 'new' ? words.type : words.correct;
  return (
    <Sheet
      visible={editor.subject !== null}
      title={title}
      closeLabel={commonWording[language].close}
      onClose={editor.close}
      footer={<Button label={words.send} disabled={!editor.text.trim()} onPress={editor.send} />}
    >
      <TextField
        autoFocus
        multiline
        variant="input"
        textAlignVertical="top"
        label={title}
        language={language}
        placeholder={words.placeholder}
        value={editor.text}
        onChangeText={editor.change}
        style={styles.field}
      />
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    minHeight: typography.input.lineHeight * 3 + spacing.gap * 2,
    padding: spacing.gap,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.brand,
  },
}));
