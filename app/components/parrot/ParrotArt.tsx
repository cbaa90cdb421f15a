import { memo, type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { type ParrotPose, POSES, type PoseShape } from './poses';

const VIEW = { left: -25, width: 250, height: 200 };
const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const PUPIL = '#2B1A10';

function Body(): ReactElement {
  const gradient = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradient} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#FFB039" />
          <Stop offset="0.45" stopColor="#FF8A1F" />
          <Stop offset="1" stopColor="#FF6B00" />
        </LinearGradient>
      </Defs>
      <Path d="M98 38 C88 30 80 22 82 14 C92 14 101 24 103 36Z" fill="#FF8A1F" />
      <Path d="M98 36 C95 22 99 9 107 5 C114 13 112 27 106 38Z" fill="#FFB039" />
      <Path d="M104 38 C109 27 118 20 127 21 C126 30 119 37 110 41Z" fill="#2EB67D" />
      <Path
        d="M100 31 C138 31 157 58 156 94 C156 104 158 114 158 126 C158 163 133 184 100 184 C67 184 42 163 42 126 C42 114 44 104 44 94 C43 58 62 31 100 31Z"
        fill={`url(#${gradient})`}
      />
      <Path
        d="M100 120 C122 120 135 135 135 153 C135 172 120 184 100 184 C80 184 65 172 65 153 C65 135 78 120 100 120Z"
        fill="#FFE0A3"
      />
      <Path
        d="M84 146 q6 7 12 0 M104 146 q6 7 12 0 M94 161 q6 7 12 0"
        stroke="#FFB039"
        strokeWidth={3}
        {...LINE}
      />
      {[61, 139].map((x) => (
        <Ellipse key={x} cx={x} cy={100} rx={9} ry={6} fill="#F0452B" opacity={0.38} />
      ))}
    </>
  );
}

function Wing({ lift }: { lift: number }): ReactElement {
  return (
    <G transform={`rotate(${lift} 50 112)`}>
      <Path
        d="M52 104 C30 108 22 134 30 162 C32 169 38 168 40 162 C42 170 49 169 50 161 C54 166 60 162 59 154 C66 136 66 112 52 104Z"
        fill="#2EB67D"
      />
      <Path
        d="M52 104 C36 107 28 121 27 136 C33 140 38 136 40 133 C44 139 51 137 53 132 C57 136 62 134 63.5 130 C63 118 60 108 52 104Z"
        fill="#5BD19B"
      />
    </G>
  );
}

function Eyes({ eyes }: Pick<PoseShape, 'eyes'>): ReactElement {
  if (typeof eyes === 'string') return <Path d={eyes} stroke={PUPIL} strokeWidth={4.5} {...LINE} />;
  return (
    <>
      {[
        { white: 73, pupil: 74.5 },
        { white: 127, pupil: 125.5 },
      ].map(({ white, pupil }) => (
        <G key={white}>
          <Circle cx={white} cy={78} r={15} fill="#FFFFFF" />
          <Circle cx={pupil + eyes.x} cy={79 + eyes.y} r={9.5} fill={PUPIL} />
          <Circle cx={pupil + eyes.x + 3.5} cy={75 + eyes.y} r={3.4} fill="#FFFFFF" />
        </G>
      ))}
    </>
  );
}

function Beak({ open }: { open?: boolean }): ReactElement {
  return (
    <>
      <Path d={open ? 'M88 98 C88 128 112 128 112 98Z' : 'M90 98 C90 116 110 116 110 98Z'} fill="#3A2A22" />
      {open && <Ellipse cx={100} cy={114} rx={6} ry={4} fill="#F47C7C" />}
      <Path
        d={`M100 81 C110 81 116 87 115 94 C114 102 105 106 100 ${open ? 109 : 114} C95 106 86 102 85 94 C84 87 90 81 100 81Z`}
        fill="#5C463B"
      />
      <Ellipse cx={96} cy={88} rx={4.5} ry={2.6} fill="#FFFFFF" opacity={0.3} />
    </>
  );
}

export interface ParrotProps {
  pose: ParrotPose;
  /** Its height. */
  size: number;
}

/** The drawing alone. Screens use `Parrot`. */
export const ParrotArt = memo(function ParrotArt({ pose, size }: ParrotProps): ReactElement {
  const { tilt, wings, eyes, beakOpen, marks } = POSES[pose];
  return (
    <Svg
      aria-hidden
      width={(size * VIEW.width) / VIEW.height}
      height={size}
      viewBox={`${VIEW.left} 0 ${VIEW.width} ${VIEW.height}`}
    >
      <Path
        d="M76 180 v9 m-8 4 l8 -4 l8 4 M124 180 v9 m-8 4 l8 -4 l8 4"
        stroke="#7A5645"
        strokeWidth={6}
        {...LINE}
      />
      <G transform={`rotate(${tilt} 100 170)`}>
        <Body />
        <Wing lift={wings[0]} />
        <G transform="translate(200 0) scale(-1 1)">
          <Wing lift={wings[1]} />
        </G>
        <Eyes eyes={eyes} />
        <Beak open={beakOpen} />
      </G>
      {marks && <Path d={marks.path} stroke={marks.color} strokeWidth={5} {...LINE} />}
    </Svg>
  );
});
