/** More segments would be too short to read on a narrow phone. */
const MAX_SEGMENT_COUNT = 24;

export interface ProgressSegments {
  segmentCount: number;
  /** Equals `segmentCount` on the end card. */
  activeIndex: number;
  /** The span of the active segment that the current item fills, as fractions of that segment. */
  startFraction: number;
  endFraction: number;
}

/** One segment per item. In a long movie, several consecutive items share a segment. */
export function computeProgressSegments(itemCount: number, itemIndex: number): ProgressSegments {
  const itemsPerSegment = Math.max(1, Math.ceil(itemCount / MAX_SEGMENT_COUNT));
  const segmentCount = Math.ceil(itemCount / itemsPerSegment);
  if (itemIndex >= itemCount)
    return { segmentCount, activeIndex: segmentCount, startFraction: 0, endFraction: 0 };

  const activeIndex = Math.floor(itemIndex / itemsPerSegment);
  const activeItemCount = Math.min(itemsPerSegment, itemCount - activeIndex * itemsPerSegment);
  const offset = itemIndex % itemsPerSegment;
  return {
    segmentCount,
    activeIndex,
    startFraction: offset / activeItemCount,
    endFraction: (offset + 1) / activeItemCount,
  };
}
