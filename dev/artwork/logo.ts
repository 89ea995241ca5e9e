/** A puck in flight with three speed lines, in a 200 × 120 view box. */
export function drawLogo(color: string): string {
  return `<g fill="${color}" transform="translate(14 0) skewX(-12)">
    <ellipse cx="124" cy="36" rx="62" ry="24"/>
    <path d="M62 48 A62 24 0 0 0 186 48 V84 A62 24 0 0 1 62 84 Z"/>
    <path d="M24 40 H52 V49 H24 Z M4 58 H52 V67 H4 Z M32 76 H52 V85 H32 Z"/>
  </g>`;
}

/** The logo at `logoWidth`, centred in a 1024 × 1024 view box. */
export function drawCenteredLogo(color: string, logoWidth: number): string {
  return `<g transform="translate(512 512) scale(${logoWidth / 200}) translate(-102 -60)">${drawLogo(color)}</g>`;
}
