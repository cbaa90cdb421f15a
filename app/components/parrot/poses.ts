export type ParrotPose = 'idle' | 'hello' | 'listening' | 'speaking' | 'puzzled' | 'asleep';

export interface PoseShape {
  /** Degrees. */
  tilt: number;
  wings: [left: number, right: number];
  /** Where open eyes look, or the path of closed ones. */
  eyes: { x: number; y: number } | string;
  beakOpen?: boolean;
  /** Strokes in the air beside the parrot. */
  marks?: { path: string; color: string };
}

const SOUND = '#FF6B00';
const THOUGHT = '#9BA1A6';
const AHEAD = { x: 0, y: 0 };

export const POSES: Record<ParrotPose, PoseShape> = {
  idle: { tilt: 0, wings: [0, 0], eyes: AHEAD },
  hello: { tilt: -4, wings: [0, 125], eyes: AHEAD, beakOpen: true },
  listening: {
    tilt: -7,
    wings: [150, 0],
    eyes: { x: -3, y: -1 },
    marks: { path: 'M2 48 q-7 13 0 26 M-10 40 q-12 21 0 42', color: SOUND },
  },
  speaking: {
    tilt: 0,
    wings: [22, 22],
    eyes: 'M63 82 Q73 69 83 82 M117 82 Q127 69 137 82',
    beakOpen: true,
    marks: { path: 'M172 72 q8 14 0 28 M186 63 q14 23 0 46', color: SOUND },
  },
  puzzled: {
    tilt: 8,
    wings: [55, 55],
    eyes: { x: 2, y: -4 },
    marks: { path: 'M173 19 c3 -8 18 -7 18 2 c0 7 -9 7 -9 14 M182 45 v0.5', color: THOUGHT },
  },
  asleep: {
    tilt: 5,
    wings: [0, 0],
    eyes: 'M63 79 Q73 89 83 79 M117 79 Q127 89 137 79',
    marks: { path: 'M168 40 h10 l-10 13 h10 M187 14 h14 l-14 17 h14', color: THOUGHT },
  },
};
