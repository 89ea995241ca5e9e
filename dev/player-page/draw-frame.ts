/** Coordinates are in feet from centre ice. A path has one point per second of the clip. */
type Point = [x: number, y: number];

export const FRAME_SIZE = { width: 960, height: 540 };

const ATTACK_COLOR = '#0B5FB8';
const DEFENCE_COLOR = '#D9541E';
const GOAL_TIME_SEC = 5.2;

const CARRIER = '-14,-8 6,-18 28,-27 50,-27 67,-22 81,-20 95,-11 96,9 84,20';
const SCORER = '-20,14 0,18 22,20 43,20 62,16 76,11 84,17 82,24 77,23';
const TRAILER = '-34,0 -16,-2 4,-3 24,-2 42,0 54,3 62,10 68,18 71,23';
const DEFENDERS = [
  '20,-10 32,-14 46,-18 60,-18 73,-16 80,-13 81,-9 78,-9 75,-11',
  '22,10 34,10 47,8 60,4 71,-1 77,3 79,6 78,8 76,8',
  '-30,-16 -12,-12 8,-12 28,-11 46,-8 58,-5 64,-5 66,-7 66,-9',
];
const GOALIE = '85,0 85,0 85,-1 85,-2 86,-3 86,-2 86,1 86,1 86,0';

/** Interpolates the path with a Catmull-Rom spline. */
function getPoint(path: string, timeSec: number): Point {
  const points = path.split(' ').map((pair) => pair.split(',').map(Number));
  const index = Math.floor(timeSec);
  const t = timeSec - index;

  function interpolateAxis(axis: number): number {
    const [a = 0, b = 0, c = 0, d = 0] = [-1, 0, 1, 2].map(
      (offset) => points[Math.min(Math.max(index + offset, 0), points.length - 1)]?.[axis],
    );
    return b + (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) / 2;
  }
  return [interpolateAxis(0), interpolateAxis(1)];
}

function getProgress(timeSec: number, startSec: number, endSec: number): number {
  return Math.min(Math.max((timeSec - startSec) / (endSec - startSec), 0), 1);
}

function mixPoints([x1, y1]: Point, [x2, y2]: Point, progress: number): Point {
  return [x1 + (x2 - x1) * progress, y1 + (y2 - y1) * progress];
}

function getAngle([x1, y1]: Point, [x2, y2]: Point): number {
  return Math.atan2(y2 - y1, x2 - x1);
}

function getHeading(path: string, timeSec: number): number {
  return getAngle(getPoint(path, timeSec - 0.2), getPoint(path, timeSec + 0.2));
}

function getBladePoint(path: string, timeSec: number): Point {
  const [x, y] = getPoint(path, timeSec);
  const heading = getHeading(path, timeSec);
  return [x + 5.6 * Math.cos(heading), y + 5.6 * Math.sin(heading)];
}

function getPuckPoint(timeSec: number): Point {
  const passStart = getBladePoint(CARRIER, Math.min(timeSec, 3.6));
  const passEnd = getBladePoint(SCORER, Math.min(Math.max(timeSec, 4.3), 4.9));
  const beforeShot = mixPoints(passStart, passEnd, getProgress(timeSec, 3.6, 4.3));
  return mixPoints(beforeShot, [91.5, 1.2], getProgress(timeSec, 4.9, GOAL_TIME_SEC));
}

function drawTrail(locate: (timeSec: number) => Point, timeSec: number, color: string): string {
  const points = [0, 1, 2, 3, 4, 5, 6].map((step) => locate(Math.max(timeSec - step * 0.04, 0)));
  return `<polyline points="${points.join(' ')}" stroke="${color}" stroke-width="1.2" opacity=".2"/>`;
}

function drawSkater(path: string, timeSec: number, angle: number, color: string): string {
  return `${drawTrail((trailSec) => getPoint(path, trailSec), timeSec, color)}
    <g transform="translate(${getPoint(path, timeSec).join()}) rotate(${(angle * 180) / Math.PI})">
      <path d="M1 -1.6L4.4 .9L4.9 -.7" stroke="#26323F" stroke-width=".45"/>
      <path d="M0 -2L1.4 -1.4M0 2L2.6 -.2" stroke="${color}" stroke-width="1"/>
      <ellipse rx="1.5" ry="2.6" fill="${color}"/>
      <circle cx=".3" r="1" fill="#FFF"/>
    </g>`;
}

function drawRinkHalf(): string {
  const faceoffSpots = [-22, 22].map(
    (y) => `<circle cx="69" cy="${y}" r="15"/>
      <circle cx="69" cy="${y}" r=".9" fill="#E0707A"/><circle cx="20" cy="${y}" r=".9" fill="#E0707A"/>`,
  );
  return `<path d="M25 -42V42" stroke="#6FA3DC" stroke-width="1.2"/>
    <g stroke="#E0707A" stroke-width=".35">
      ${faceoffSpots.join('')}
      <path d="M89 -36.6V36.6"/><path d="M89 -6A6 6 0 0 0 89 6Z" fill="#B5DCF5"/>
    </g>
    <path d="M89 -3.6h2.6q1.8 0 1.8 2v3.2q0 2 -1.8 2H89" fill="#FFF" stroke="#C8102E" stroke-width=".6"/>`;
}

/** Returns the SVG of a rush with a cross-ice pass and a goal, at `timeSec` from 0 to 8. */
export function drawFrame(timeSec: number): string {
  const puck = getPuckPoint(timeSec);
  const zoomProgress = (1 - Math.cos(Math.PI * getProgress(timeSec, 0, 5))) / 2;
  const viewWidth = 172 - 56 * zoomProgress;
  const viewHeight = (viewWidth * FRAME_SIZE.height) / FRAME_SIZE.width;
  const viewLeft = -70 + 66 * zoomProgress;
  const lightOpacity =
    getProgress(timeSec, GOAL_TIME_SEC, GOAL_TIME_SEC + 0.15) *
    (0.7 + 0.3 * Math.cos((timeSec - GOAL_TIME_SEC) * 2 * Math.PI));

  const attackers = [CARRIER, SCORER, TRAILER].map((path) =>
    drawSkater(path, timeSec, getHeading(path, timeSec), ATTACK_COLOR),
  );
  const watchedPoint = getPuckPoint(Math.min(timeSec, 4.9));
  const defenders = [...DEFENDERS, GOALIE].map((path) =>
    drawSkater(path, timeSec, getAngle(getPoint(path, timeSec), watchedPoint), DEFENCE_COLOR),
  );

  return `<svg viewBox="${viewLeft} ${-viewHeight / 2} ${viewWidth} ${viewHeight}" fill="none"
      stroke-linecap="round" stroke-linejoin="round" style="position: fixed; inset: 0; background: #101A24">
    <radialGradient id="light">
      <stop stop-color="#FF2038" stop-opacity=".85"/><stop offset="1" stop-color="#FF2038" stop-opacity="0"/>
    </radialGradient>
    <rect x="-100" y="-42.5" width="200" height="85" rx="28" fill="#EDF5FA"/>
    ${drawRinkHalf()}<g transform="scale(-1 1)">${drawRinkHalf()}</g>
    <path d="M0 -42V42" stroke="#E0707A" stroke-width="1.2"/>
    <circle r="15" stroke="#6FA3DC" stroke-width=".35"/>
    <rect x="-100" y="-42.5" width="200" height="85" rx="28" stroke="#E8C547" stroke-width=".8"/>
    <rect x="-101" y="-43.5" width="202" height="87" rx="29" stroke="#51677F" stroke-width="1.3"/>
    ${[...defenders, ...attackers].join('')}
    ${drawTrail(getPuckPoint, timeSec, '#101A24')}
    <circle cx="${puck[0]}" cy="${puck[1]}" r=".8" fill="#101A24"/>
    <circle cx="105" r="2" fill="#5A1620"/>
    <g opacity="${lightOpacity}">
      <circle cx="105" r="34" fill="url(#light)"/><circle cx="105" r="2" fill="#FFD9DC"/>
    </g>
  </svg>`;
}
