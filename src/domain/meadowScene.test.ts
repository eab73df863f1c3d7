import {
  calculateSceneLayout,
  findFreePosition,
  getDepthStyle,
  getSkyPhase,
  toGroundPosition,
} from './meadowScene';

const layout = calculateSceneLayout(400, 500);

test.each([
  [200, 380, { x: 0.5, y: 0.5 }],
  [-50, 0, { x: 0, y: 0 }],
  [900, 900, { x: 1, y: 1 }],
])('toGroundPosition converts (%d, %d) to %j', (x, y, expectedPosition) => {
  expect(toGroundPosition(layout, x, y)).toEqual(expectedPosition);
});

test('a lower figure is drawn over a higher one', () => {
  expect(getDepthStyle(layout, { x: 0, y: 0.6 }).zIndex).toBeGreaterThan(
    getDepthStyle(layout, { x: 0, y: 0.5 }).zIndex,
  );
});

test('the nearest flat decoration is drawn under the farthest upright one', () => {
  expect(getDepthStyle(layout, { x: 0, y: 1 }, true).zIndex).toBeLessThan(
    getDepthStyle(layout, { x: 0, y: 0 }).zIndex,
  );
});

test('findFreePosition avoids an occupied position', () => {
  expect(findFreePosition([{ x: 0.86, y: 0.25 }])).toEqual({ x: 0.14, y: 0.85 });
});

test.each([
  ['04:59', 'night'],
  ['05:00', 'dawn'],
  ['08:00', 'day'],
  ['17:00', 'dusk'],
  ['20:00', 'night'],
])('getSkyPhase at %s venue time is %s', (time, expectedPhase) => {
  expect(getSkyPhase(new Date(`2027-03-01T${time}:00+09:00`))).toBe(expectedPhase);
});
