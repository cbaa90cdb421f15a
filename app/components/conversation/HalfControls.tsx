import type { Language } from '@lorito/contract';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { RoundMic } from '@/components/voice/RoundMic';
import { spacing } from '@/constants/theme';
import { halfWording } from '@/constants/wording/conversation';
import { micIdFor } from '@/domain/conversation';
import { useMic } from '@/hooks/useMic';
import { useShortScreen } from '@/hooks/useShortScreen';
import { addTurn } from '@/stores/conversation';

/** A half's mic and keyboard. On a short screen the caption moves beside the mic, to leave the turns more room. */
export function HalfControls({ language, onType }: { language: Language; onType: () => void }): ReactElement {
  const words = halfWording[language];
  const short = useShortScreen();
  const ink = `${language}Ink` as const;
  const { status, active, pressProps } = useMic({
    id: micIdFor(language),
    language,
    onTranscript: (transcript) => addTurn(language, transcript),
  });
  const locked = status === 'locked';
  const restingLabel = locked ? words.micLocked : words.mic;
  const caption = (
    <AppText variant="captionStrong" color={ink} centered language={language} maxFontSizeMultiplier={1.3}>
      {words.status[status]}
    </AppText>
  );
  return (
    <View style={[styles.controls, !short && styles.roomy]}>
      <View style={styles.row}>
        <View style={styles.side}>
          <IconButton
            icon={Keyboard}
            color={ink}
            label={words.type}
            accessibilityLanguage={language}
            onPress={onType}
          />
        </View>
        <RoundMic
          size={short ? 56 : 72}
          listening={active}
          locked={locked}
          label={active ? words.stop : restingLabel}
          accessibilityLanguage={language}
          {...pressProps}
        />
        <View style={styles.side}>{short && caption}</View>
      </View>
      {!short && caption}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.small, padding: spacing.small },
  roomy: { paddingVertical: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  side: { flex: 1 },
});
