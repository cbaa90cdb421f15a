import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Motion } from '@/components/ui/Motion';
import { Overlay } from '@/components/ui/Overlay';
import { SpokenText } from '@/components/voice/SpokenText';
import { sizes, spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import type { TranslatedText } from '@/domain/history';
import { posterSize } from '@/domain/textSize';
import { useWording } from '@/hooks/useWording';
import { SpeakButtons } from './SpeakButtons';
import { Warnings } from './Warnings';

interface ShowLargeProps {
  text: TranslatedText;
  onClose: () => void;
  /** Icon buttons for the right of the bottom row. */
  actions?: ReactNode;
  /** Goes under the texts. */
  children?: ReactNode;
}

/** A translation that fills the screen, for handing the phone over. Mount it to show it. */
export function ShowLarge({ text, onClose, actions, children }: ShowLargeProps): ReactElement {
  const words = useWording(commonWording);
  const [turned, setTurned] = useState(false);
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const size = posterSize(text.targetText, Math.min(width, sizes.column) - 2 * spacing.large, height);
  return (
    <Overlay visible title={words.showLarge} onClose={onClose} backdrop="peach">
      <View style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.bar}>
          <Chip icon={RotateCw} label={words.turnAround} onPress={() => setTurned(!turned)} />
          <View style={styles.fill} />
          <IconButton icon={X} variant="card" label={words.close} onPress={() => onClose()} />
        </View>
        <Motion to={{ rotate: turned ? '180deg' : '0deg' }} style={styles.fill}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.texts}>
            <SpokenText
              text={text.targetText}
              language={text.targetLang}
              variant="result"
              maxFontSizeMultiplier={1}
              style={size}
            />
            <Warnings warnings={text.warnings} language={text.targetLang} />
            <AppText variant="input" color="quiet" language={text.sourceLang}>
              {text.sourceText}
            </AppText>
            {children}
          </ScrollView>
        </Motion>
        <View style={styles.bar}>
          <SpeakButtons text={text} />
          <View style={styles.fill} />
          {actions}
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.margin },
  texts: { flexGrow: 1, justifyContent: 'center', gap: spacing.margin, paddingHorizontal: spacing.large },
});
