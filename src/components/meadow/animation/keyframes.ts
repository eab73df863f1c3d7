/** A value at a progress between 0 and 1. */
export type Keyframe = readonly [progress: number, value: number];

/** Keyframes in order of progress. */
export type Track = readonly Keyframe[];

/** Eases between the keyframes around `progress`, and holds the first and last value. */
export function sampleTrack(
  track: Track | undefined,
  progress: number,
  defaultValue: number,
): number {
  'worklet';
  let previous: Keyframe | undefined;
  for (const keyframe of track ?? []) {
    if (progress < keyframe[0]) {
      if (!previous) return keyframe[1];
      const share = (progress - previous[0]) / (keyframe[0] - previous[0]);
      return previous[1] + (keyframe[1] - previous[1]) * share * share * (3 - 2 * share);
    }
    previous = keyframe;
  }
  return previous ? previous[1] : defaultValue;
}

/** Spreads `values` evenly from `start` to `end`. */
export function spreadValues(start: number, end: number, values: number[]): Track {
  return values.map((value, index) => [
    start + ((end - start) * index) / (values.length - 1),
    value,
  ]);
}

/** Repeats `values` `count` times from `start` to `end`, beginning and ending at 0. */
export function repeatValues(start: number, end: number, count: number, values: number[]): Track {
  const repeatedValues = Array.from({ length: count }, () => values).flat();
  return spreadValues(start, end, [0, ...repeatedValues, 0]);
}
