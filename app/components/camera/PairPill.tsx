import { pairFrom } from '@lorito/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { radius, sizes, spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { services } from '@/services';
import { changeSettings, useSettings } from '@/stores/settings';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';

export function PairPill(): ReactElement {
  const { languages, swapLanguages } = useWording(commonWording);
  const { source, target } = useSettings((settings) => settings.lastPair);
  const name = { variant: 'strong', color: 'onBrand', maxFontSizeMultiplier: 1.5 } as const;

  function swap(): void {
    services().haptics.tap();
    changeSettings({ lastPair: pairFrom(target) });
  }

  return (
    <Touchable
      aria-label={`${languages[source]} → ${languages[target]}. ${swapLanguages}`}
      onPress={swap}
      style={useStyles().pill}
    >
      <AppText {...name}>{languages[source]}</AppText>
      <ArrowLeftRight color={useColors().onBrand} size={18} />
      <AppText {...name}>{languages[target]}</AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    alignSelf: 'center',
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.margin + 2,
    borderRadius: radius.round,
    backgroundColor: colors.glass,
  },
}));
