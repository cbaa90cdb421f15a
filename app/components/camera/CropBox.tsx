import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { radius, shadows, sizes } from '@/constants/theme';
import { cameraWording } from '@/constants/wording/camera';
import { type Area, dragEdges, type Edge, type Size, slideArea } from '@/domain/framing';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { CropGrip } from './CropGrip';

/** How far the grips reach past the photo. Their parent includes it, since Android passes no touch outside a parent. */
export const GRIP_REACH = sizes.touch / 2;

const EDGES: Edge[] = ['left', 'top', 'right', 'bottom'];
const CORNERS: Edge[][] = [
  ['left', 'top'],
  ['right', 'top'],
  ['right', 'bottom'],
  ['left', 'bottom'],
];
const SCREEN_READER_STEPS: Record<string, number> = { increment: 0.1, decrement: -0.1 };

interface CropBoxProps {
  area: Area;
  /** The photo's size on the screen. */
  shown: Size;
  onChange: (change: (area: Area) => Area) => void;
}

export function CropBox({ area, shown, onChange }: CropBoxProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const words = useWording(cameraWording);

  const isUpright = (edge: Edge): boolean => edge === 'left' || edge === 'right';
  const at = (edge: Edge): number => area[edge] * (isUpright(edge) ? shown.width : shown.height);
  const [left, top] = [GRIP_REACH + at('left'), GRIP_REACH + at('top')];
  const [width, height] = [at('right') - at('left'), at('bottom') - at('top')];
  const along = (edge: Edge): ViewStyle =>
    isUpright(edge)
      ? { left: at(edge), top, width: sizes.touch, height }
      : { left, top: at(edge), width, height: sizes.touch };
  const dragging = (edges: Edge[]) => (across: number, down: number) =>
    onChange((now) => dragEdges(now, edges, across / shown.width, down / shown.height));
  const outside = `M${GRIP_REACH} ${GRIP_REACH}h${shown.width}v${shown.height}h${-shown.width}z M${left} ${top}h${width}v${height}h${-width}z`;

  return (
    <>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path d={outside} fill={colors.glass} fillRule="evenodd" />
        <Rect
          x={left}
          y={top}
          width={width}
          height={height}
          fill="none"
          stroke={colors.brand}
          strokeWidth={2.5}
        />
      </Svg>
      <CropGrip
        style={{ left, top, width, height }}
        onDrag={(across, down) =>
          onChange((now) => slideArea(now, across / shown.width, down / shown.height))
        }
      />
      {EDGES.map((edge) => (
        <CropGrip
          key={edge}
          accessible
          // iOS knows a slider only by this name.
          accessibilityRole="adjustable"
          aria-label={words.edges[edge]}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(100 * area[edge])}
          accessibilityActions={Object.keys(SCREEN_READER_STEPS).map((name) => ({ name }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const step = SCREEN_READER_STEPS[nativeEvent.actionName];
            onChange((now) => dragEdges(now, [edge], step, step));
          }}
          style={along(edge)}
          onDrag={dragging([edge])}
        />
      ))}
      {CORNERS.map((edges) => (
        <CropGrip
          key={edges.join()}
          style={[styles.corner, { left: at(edges[0]), top: at(edges[1]) }]}
          onDrag={dragging(edges)}
        >
          <View style={styles.knob} />
        </CropGrip>
      ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  corner: { width: sizes.touch, height: sizes.touch, padding: 11 },
  knob: {
    flex: 1,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.onBrand,
    backgroundColor: colors.brand,
    boxShadow: shadows.floating,
  },
}));
