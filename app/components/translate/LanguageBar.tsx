import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Motion } from '@/components/ui/Motion';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { translateWording } from '@/constants/wording/translate';
import { themedStyles } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { useSettings } from '@/stores/settings';
import { swapLanguages } from '@/stores/translate';

/** With only two languages, choosing the other one is a swap. */
function LanguageCard({ side, name }: { side: string; name: string }): ReactElement {
  return (
    <Touchable aria-label={`${side} ${name}`} onPress={swapLanguages} style={useStyles().card}>
      <AppText variant="small" color="quiet" maxFontSizeMultiplier={1.5}>
        {side}
      </AppText>
      <AppText
        variant="strong"
        color="accent"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.5}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

export function LanguageBar(): ReactElement {
  const styles = useStyles();
  const common = useWording(commonWording);
  const words = useWording(translateWording);
  const { source, target } = useSettings((settings) => settings.lastPair);
  return (
    <View style={styles.bar}>
      <LanguageCard side={words.from} name={common.languages[source]} />
      <Motion to={{ rotate: source === 'en' ? '0deg' : '180deg' }}>
        <IconButton
          icon={ArrowLeftRight}
          variant="tinted"
          label={common.swapLanguages}
          onPress={swapLanguages}
        />
      </Motion>
      <LanguageCard side={words.to} name={common.languages[target]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  card: {
    flex: 1,
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.tiny,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.brand,
    backgroundColor: colors.card,
  },
}));
