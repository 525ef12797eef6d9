/**
 * Where the screen looks. With world axes east, true north, up, and screen axes right, up, towards
 * the user, screen to world is Rz(−heading) · Rx(90° + pitch) · Rz(−roll).
 */
export interface Pose {
  headingDeg: number;
  /** Positive above the horizontal. */
  pitchDeg: number;
  /** Positive when the screen is turned clockwise, as the user sees it. */
  rollDeg: number;
  /** The way the user faces: the heading, or the top edge's bearing when the phone lies flat. */
  facingDeg: number;
}
