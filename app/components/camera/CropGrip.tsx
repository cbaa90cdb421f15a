import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface CropGripProps extends ViewProps {
  /** Called with each movement, in points. */
  onDrag: (across: number, down: number) => void;
}

export function CropGrip({ onDrag, style, ...rest }: CropGripProps): ReactElement {
  const drag = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => onDrag(changeX, changeY));
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={[{ position: 'absolute', cursor: 'pointer' }, style]} {...rest} />
    </GestureDetector>
  );
}
