import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useId } from 'react';
import { enterStage } from '@/stores/stage';
import { ParrotArt, type ParrotProps } from './ParrotArt';

/** There is one parrot a screen: while this one shows, the tab bar's ducks out of sight. */
export function Parrot(props: ParrotProps): ReactElement {
  const id = useId();
  useFocusEffect(useCallback(() => enterStage('parrots', id), [id]));
  return <ParrotArt {...props} />;
}
