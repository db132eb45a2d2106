/** A row in the hand: its place in the list, and how far down it has been pulled. */
export interface Drag {
  from: number;
  distance: number;
}

/** Where the row would land. It passes another once it covers half of it. */
export function landingPlace({ from, distance }: Drag, heights: readonly number[]): number {
  const inTheWay = distance > 0 ? heights.slice(from + 1) : heights.slice(0, from).reverse();
  let [passed, left] = [0, Math.abs(distance)];
  for (const height of inTheWay) {
    if (left <= height / 2) break;
    left -= height;
    passed++;
  }
  return from + Math.sign(distance) * passed;
}

/** How far down a row is drawn meanwhile: the others make room for the one in the hand. */
export function offsetOf(index: number, drag: Drag, heights: readonly number[]): number {
  const { from, distance } = drag;
  const [to, room] = [landingPlace(drag, heights), heights[from] ?? 0];
  if (index === from) return distance;
  if (from < index && index <= to) return -room;
  return to <= index && index < from ? room : 0;
}
