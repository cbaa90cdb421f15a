import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useId } from 'react';
import { View } from 'react-native';
import { enterStage, useStage } from '@/stores/stage';
import { ParrotArt, type ParrotProps } from './ParrotArt';

/** There is one parrot a screen: while this one shows, the tab bar's and any earlier one are out of sight. */
export function Parrot(props: ParrotProps): ReactElement {
  const id = useId();
  useFocusEffect(useCallback(() => enterStage('parrots', id), [id]));
  const upstaged = useStage(({ parrots }) => parrots.slice(0, -1).includes(id));
  return (
    <View style={upstaged && { opacity: 0 }}>
      <ParrotArt {...props} />
    </View>
  );
}
