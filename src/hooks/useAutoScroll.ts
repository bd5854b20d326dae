import { useEffect, useEffectEvent } from 'react';

const EDGE_ZONE_HEIGHT = 72;
const MAX_POINTS_PER_FRAME = 14;

/** Returns the points to scroll in one frame. It grows as `y` nears an edge of the viewport. */
export function getAutoScrollStep(y: number, viewportHeight: number): number {
  const topDepth = Math.max(0, EDGE_ZONE_HEIGHT - y);
  const bottomDepth = Math.max(0, y - (viewportHeight - EDGE_ZONE_HEIGHT));
  const ratio = (bottomDepth - topDepth) / EDGE_ZONE_HEIGHT;
  return MAX_POINTS_PER_FRAME * Math.max(-1, Math.min(1, ratio));
}

/** Calls `onFrame` once a frame while `isActive` is true. */
export function useAutoScroll(isActive: boolean, onFrame: () => void): void {
  const handleFrame = useEffectEvent(onFrame);
  useEffect(() => {
    if (!isActive) {
      return;
    }
    let frameId = requestAnimationFrame(function runFrame() {
      handleFrame();
      frameId = requestAnimationFrame(runFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isActive]);
}
