export interface Position {
  x: number;
  y: number;
}

function formatPosition(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Returns SVG path data for an open line through `positions`. */
export function buildLinePath(positions: Position[]): string {
  return positions.map(({ x, y }, index) => (index === 0 ? 'M' : 'L') + formatPosition(x, y)).join('');
}

export function buildPolygonPath(positions: Position[]): string {
  return positions.length === 0 ? '' : `${buildLinePath(positions)}Z`;
}

export function buildVerticalPath(x: number, startY: number, endY: number): string {
  return `M${formatPosition(x, startY)}L${formatPosition(x, endY)}`;
}

/** Draws one circle for each pixel that has a position, so the size of the result is bounded by the chart's area. */
export function buildDotsPath(positions: Position[], radius: number): string {
  const starts = new Set(positions.map(({ x, y }) => formatPosition(Math.round(x) - radius, Math.round(y))));
  const arcs = `a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  return [...starts].map((start) => `M${start}${arcs}`).join('');
}

export function buildBarPath({ x, y }: Position, width: number, baselineY: number): string {
  const [left, right] = [x - width / 2, x + width / 2];
  return buildPolygonPath([
    { x: left, y: baselineY },
    { x: left, y },
    { x: right, y },
    { x: right, y: baselineY },
  ]);
}

/** Returns a triangle that points up at `tip`. */
export function buildTrianglePath(tip: Position, size: number): string {
  return buildPolygonPath([tip, { x: tip.x + size / 2, y: tip.y + size }, { x: tip.x - size / 2, y: tip.y + size }]);
}
