// SVG path fragments. Each is relative to the current point, which is a cell's top left corner,
// so one string serves every cell that has the shape.

export interface Box {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** A template tag that keeps the path short by rounding its numbers. */
function formatPath(commands: TemplateStringsArray, ...values: number[]): string {
  return String.raw(commands, ...values.map(roundCoordinate));
}

export function drawRoundedBox({ x, y, width, height }: Box, maxRadius: number): string {
  const radius = roundCoordinate(Math.min(maxRadius, width / 2, height / 2));
  const horizontal = roundCoordinate(width - 2 * radius);
  const vertical = roundCoordinate(height - 2 * radius);
  const r = String(radius);
  const arc = `a${r} ${r} 0 0 1 `;
  return (
    `m${roundCoordinate(x + radius)} ${roundCoordinate(y)}h${horizontal}${arc}${r} ${r}v${vertical}` +
    `${arc}-${r} ${r}h${-horizontal}${arc}-${r} -${r}v${-vertical}${arc}${r} -${r}z`
  );
}

/** The left half of a rounded box's outline. */
export function drawHalfOutline({ x, y, width, height }: Box, maxRadius: number): string {
  const radius = Math.min(maxRadius, height / 2);
  const side = width / 2 - radius;
  return formatPath`m${x + width / 2} ${y}h${-side}q${-radius} 0 ${-radius} ${radius}v${height - 2 * radius}q0 ${radius} ${radius} ${radius}h${side}`;
}

/** The part of a rounded box under its rising diagonal. */
export function drawLowerTriangle({ x, y, width, height }: Box, maxRadius: number): string {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const cornerOffset = radius * 0.3;
  const arcOffset = radius - cornerOffset;
  return (
    formatPath`m${x + width - cornerOffset} ${y + cornerOffset}a${radius} ${radius} 0 0 1 ${cornerOffset} ${arcOffset}` +
    formatPath`v${height - 2 * radius}a${radius} ${radius} 0 0 1 ${-radius} ${radius}` +
    formatPath`h${2 * radius - width}a${radius} ${radius} 0 0 1 ${-arcOffset} ${-cornerOffset}z`
  );
}

export function drawLine({ x, y, width, height }: Box): string {
  return formatPath`m${x} ${y}l${width} ${height}`;
}

export function drawDot(x: number, y: number, radius: number, isHalf: boolean): string {
  const leftHalf = formatPath`m${x} ${y - radius}a${radius} ${radius} 0 0 0 0 ${2 * radius}`;
  return isHalf
    ? `${leftHalf}z`
    : leftHalf + formatPath`a${radius} ${radius} 0 0 0 0 ${-2 * radius}z`;
}

export function drawStar(x: number, y: number, radius: number): string {
  const near = radius * 0.2;
  const far = radius - near;
  return (
    formatPath`m${x} ${y - radius}q${near} ${far} ${radius} ${radius}q${-far} ${near} ${-radius} ${radius}` +
    formatPath`q${-near} ${-far} ${-radius} ${-radius}q${far} ${-near} ${radius} ${-radius}z`
  );
}

/** A triangle whose right angle is at (`x`, `y`), pointing up and right. */
export function drawFoldedCorner(x: number, y: number, size: number): string {
  return formatPath`m${x} ${y}v${size}l${-size} ${-size}z`;
}
