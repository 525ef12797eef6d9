export const RAD_PER_DEG = Math.PI / 180;
export const DEG_PER_RAD = 180 / Math.PI;

/** Into [0, 360). */
export function wrap360(deg: number): number {
  'worklet';
  return ((deg % 360) + 360) % 360;
}

/** Into [−180, 180). */
export function wrap180(deg: number): number {
  'worklet';
  return wrap360(deg + 180) - 180;
}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return value < min ? min : value > max ? max : value;
}
