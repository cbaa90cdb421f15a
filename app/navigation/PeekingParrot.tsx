import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ParrotArt } from '@/components/parrot/ParrotArt';
import { Motion } from '@/components/ui/Motion';
import { sizes } from '@/constants/theme';
import { useStage } from '@/stores/stage';

const DUCKED = { translateY: sizes.parrotPeek };

/** Pops up behind the active tab, unless the screen has a parrot of its own or content that it would cover. */
export function PeekingParrot({ tab, tabCount }: { tab: number; tabCount: number }): ReactElement {
  const upstaged = useStage((stage) => stage.parrots.length + stage.longContent.length > 0);
  return (
    <View style={[styles.window, { width: `${100 / tabCount}%`, left: `${(100 * tab) / tabCount}%` }]}>
      <Motion key={tab} from={DUCKED} to={upstaged ? DUCKED : { translateY: 0 }}>
        <ParrotArt pose="idle" size={54} />
      </Motion>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    position: 'absolute',
    top: -sizes.parrotPeek,
    height: sizes.parrotPeek,
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
