/** Streets make a walk about this much longer than the straight line. */
const DETOUR = 1.3;
/** Four kilometres an hour. */
const METRES_PER_MINUTE = 67;

export function estimateWalk(straightM: number): {
  metres: number;
  minutes: number;
} {
  const metres = Math.max(1, Math.round((straightM * DETOUR) / 10)) * 10;
  return { metres, minutes: Math.ceil(metres / METRES_PER_MINUTE) };
}
