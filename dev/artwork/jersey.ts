/** The three layers of the jersey, in a 160 × 140 view box. The app tints the first two in team colours. */

const OUTLINE =
  'M62 6 Q80 15 98 6 L122 14 Q134 19 138 34 L156 100 L133 107 L120 62 L121 132 Q80 138 39 132 L40 62 L27 107 L4 100 L22 34 Q26 19 38 14 Z';
const CLIP_PATH = `<clipPath id="outline"><path d="${OUTLINE}"/></clipPath>`;

function mirrorShape(shape: string): string {
  return `${shape}<g transform="translate(160) scale(-1 1)">${shape}</g>`;
}

export const JERSEY_BODY = `<path d="${OUTLINE}" fill="#fff"/>`;

export const JERSEY_STRIPES = `${CLIP_PATH}<g clip-path="url(#outline)" fill="#fff">
  ${mirrorShape('<path d="M8 69 L37 77.5 L33 91 L4 82.5 Z"/>')}
  <path d="M38 105 Q80 111 122 105 V119 Q80 125 38 119 Z"/>
</g>`;

export const JERSEY_TRIM = `${CLIP_PATH}
<linearGradient id="shading" x2="0.35" y2="1">
  <stop stop-color="#fff" stop-opacity="0.16"/><stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
  <stop offset="0.6" stop-opacity="0"/><stop offset="1" stop-opacity="0.2"/>
</linearGradient>
<g clip-path="url(#outline)" fill="none">
  <g stroke="#F4F7FF" stroke-width="3">
    ${mirrorShape('<path d="M8 66.5 L37.5 75 M3 85 L33 93.5"/>')}
    <path d="M38 102.5 Q80 108.5 122 102.5 M38 121.5 Q80 127.5 122 121.5"/>
  </g>
  <path d="M63 6 L80 26 L97 6 Z" fill="#000" fill-opacity="0.45"/>
  <path d="M61 4 Q66 20 80 27 Q94 20 99 4" stroke="#F4F7FF" stroke-width="5" stroke-linejoin="round"/>
  ${mirrorShape('<path d="M40 62 Q43 38 38 14" stroke="#000" stroke-opacity="0.2" stroke-width="1.5"/>')}
  <path d="${OUTLINE}" fill="url(#shading)"/>
</g>
<path d="${OUTLINE}" fill="none" stroke="#8795A8" stroke-opacity="0.85" stroke-width="1.8" stroke-linejoin="round"/>`;
