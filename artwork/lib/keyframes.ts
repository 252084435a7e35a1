import { clamp, getItem } from './geometry';

/** `[progress, value]` pairs in ascending order of progress. */
export type Keyframes<Value> = [progress: number, value: Value][];

/** `curl` is 0 for straight fingers and 1 for a closed grip. */
export type HandPose = [x: number, y: number, angleDeg: number, curl: number];

/** A point on the centre line of a piece of dough, with the half-thickness there. */
export type SpineNode = [x: number, y: number, radius: number];

function getSlope(keyframes: Keyframes<number>, index: number): number {
  const [previous, next] = [keyframes[index - 1], keyframes[index + 1]];
  if (!previous || !next) return 0;
  const [progress, value] = getItem(keyframes, index);
  const slopeIn = (value - previous[1]) / (progress - previous[0]);
  const slopeOut = (next[1] - value) / (next[0] - progress);
  return slopeIn * slopeOut <= 0 ? 0 : (2 * slopeIn * slopeOut) / (slopeIn + slopeOut);
}

/** Monotone cubic interpolation: eases into holds and reversals, and never overshoots. */
export function animateNumber(progress: number, keyframes: Keyframes<number>): number {
  const endIndex = keyframes.findIndex(([keyProgress]) => keyProgress > progress);
  if (endIndex === -1) return getItem(keyframes, -1)[1];
  if (endIndex === 0) return getItem(keyframes, 0)[1];
  const [startProgress, startValue] = getItem(keyframes, endIndex - 1);
  const [endProgress, endValue] = getItem(keyframes, endIndex);
  const span = endProgress - startProgress;
  const t = (progress - startProgress) / span;
  return (
    startValue +
    (endValue - startValue) * t * t * (3 - 2 * t) +
    getSlope(keyframes, endIndex - 1) * span * t * (1 - t) ** 2 +
    getSlope(keyframes, endIndex) * span * t * t * (t - 1)
  );
}

function animateField<Value>(
  progress: number,
  keyframes: Keyframes<Value>,
  selectField: (value: Value) => number,
): number {
  return animateNumber(
    progress,
    keyframes.map(([keyProgress, value]) => [keyProgress, selectField(value)]),
  );
}

export function animatePose(progress: number, keyframes: Keyframes<HandPose>): HandPose {
  return [
    animateField(progress, keyframes, (pose) => pose[0]),
    animateField(progress, keyframes, (pose) => pose[1]),
    animateField(progress, keyframes, (pose) => pose[2]),
    animateField(progress, keyframes, (pose) => pose[3]),
  ];
}

/** Every spine in `keyframes` must have the same node count. */
export function animateSpine(progress: number, keyframes: Keyframes<SpineNode[]>): SpineNode[] {
  return getItem(keyframes, 0)[1].map((_, index) => [
    animateField(progress, keyframes, (spine) => getItem(spine, index)[0]),
    animateField(progress, keyframes, (spine) => getItem(spine, index)[1]),
    animateField(progress, keyframes, (spine) => getItem(spine, index)[2]),
  ]);
}

/** Eases from 0 at `start` to 1 at `end`. */
export function easeBetween(progress: number, start: number, end: number): number {
  const t = clamp((progress - start) / (end - start), 0, 1);
  return t * t * (3 - 2 * t);
}

/** Eases from 0 to 1 after `start`, and back to 0 before `end`. */
export function pulseBetween(progress: number, start: number, end: number, ramp = 0.08): number {
  return easeBetween(progress, start, start + ramp) - easeBetween(progress, end - ramp, end);
}

/** Splits `progress` into `cycleCount` repetitions, each with its own progress in [0, 1]. */
export function getCycle(
  progress: number,
  cycleCount: number,
): { cycleIndex: number; cycleProgress: number } {
  const cycleIndex = Math.min(cycleCount - 1, Math.floor(progress * cycleCount));
  return { cycleIndex, cycleProgress: progress * cycleCount - cycleIndex };
}
