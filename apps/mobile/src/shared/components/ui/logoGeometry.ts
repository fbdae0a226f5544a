export const LOGO_TILE_SIZE = 96;
export const LOGO_TILE_RADIUS = 24;

const CENTER_X = 48;
const CENTER_Y = 53;
const DIAL_RADIUS = 29;
const NEEDLE_DEGREES = 45;

/** SVG coordinates at `radius` from the hub, with `degrees` clockwise from 12 o'clock. */
function formatPoint(radius: number, degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  const x = CENTER_X + radius * Math.sin(radians);
  const y = CENTER_Y - radius * Math.cos(radians);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function buildDiscPath(center: string, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${center}m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function buildPolygonPath(points: string[]): string {
  return `M${points.join('L')}Z`;
}

const dial = `M${formatPoint(DIAL_RADIUS, -120)}A${DIAL_RADIUS} ${DIAL_RADIUS} 0 0 1 ${formatPoint(DIAL_RADIUS, 16)}`;
const dots = [72, 96, 120].map((degrees) => buildDiscPath(formatPoint(DIAL_RADIUS, degrees), 3.5));
// The needle starts inside the hub's rim, so that it leaves the pentagon open.
const needle = buildPolygonPath([
  formatPoint(10.3, NEEDLE_DEGREES - 24.6),
  formatPoint(33, NEEDLE_DEGREES),
  formatPoint(10.3, NEEDLE_DEGREES + 24.6),
]);
const hub = buildDiscPath(formatPoint(0, 0), 12);
// The pentagon winds against the disc, which cuts it out under the default fill rule.
const pentagon = buildPolygonPath(
  [0, 72, 144, 216, 288].map((degrees) => formatPoint(6.5, degrees)),
);

export const LOGO_SHAPES = [
  { path: dial, strokeWidth: 9, isFilled: false },
  { path: needle, strokeWidth: 3, isFilled: true },
  { path: [...dots, hub, pentagon].join(''), strokeWidth: 0, isFilled: true },
];
