/** Geometry of a zoomed photo, along one axis. Positions are relative to the frame's center. */

export const MAX_ZOOM_SCALE = 5;
export const DOUBLE_TAP_ZOOM_SCALE = 2.5;

/** Limits `offset` so that a photo covers the frame, or stays centered while it is the smaller. */
export function clampOffset(offset: number, photoLength: number, frameLength: number): number {
  'worklet';
  const maxOffset = Math.max(photoLength - frameLength, 0) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Returns the offset that keeps the point under `focus` still when scaling by `scaleRatio`. */
export function calculateFocusedOffset(offset: number, focus: number, scaleRatio: number): number {
  'worklet';
  return focus - (focus - offset) * scaleRatio;
}
