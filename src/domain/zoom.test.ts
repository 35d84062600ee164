import { calculateFocusedOffset, clampOffset } from './zoom';

it('keeps the point under the focus still while zooming', () => {
  const photoPoint = 40;
  const focus = 10 + photoPoint * 2;

  const offset = calculateFocusedOffset(10, focus, 3 / 2);

  expect(offset + photoPoint * 3).toBe(focus);
});

it.each([
  { offset: 500, scale: 2, expectedOffset: 200 },
  { offset: -500, scale: 2, expectedOffset: -200 },
  { offset: 120, scale: 2, expectedOffset: 120 },
  { offset: 120, scale: 1, expectedOffset: 0 },
  { offset: 120, scale: 0.6, expectedOffset: 0 },
])('clamps offset $offset at scale $scale to $expectedOffset', values => {
  expect(clampOffset(values.offset, 400 * values.scale, 400)).toBe(values.expectedOffset);
});
