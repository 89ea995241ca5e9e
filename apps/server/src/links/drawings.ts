import type { Team } from '@freshice/api-contract';
import { html, type Html } from './html.ts';

export const COVERED_ICON = html`<svg
  viewBox="0 0 24 24"
  fill="none"
  stroke="currentColor"
  stroke-width="2"
  aria-hidden="true"
>
  <path d="M2 12Q12 -1 22 12Q12 25 2 12ZM4 3L20 21" />
  <circle cx="12" cy="12" r="3" />
</svg>`;

/** Compares the luma (ITU-R BT.601) of a #RRGGBB colour with the middle of its range. */
function isLightColor(color: string): boolean {
  const [red = 0, green = 0, blue = 0] = Buffer.from(color.slice(1), 'hex');
  return 0.299 * red + 0.587 * green + 0.114 * blue >= 128;
}

export function renderJersey({ abbrev, primaryColor, secondaryColor }: Team): Html {
  const textColor = isLightColor(primaryColor) ? 'var(--onLightFill)' : 'var(--onDarkFill)';
  return html`<svg class="jersey" viewBox="0 0 84 74" aria-hidden="true">
    <path
      d="M32 2L42 12L52 2L69 7Q74 9 75 15L83 56L69 59L64 33V72H20V33L15 59L1 56L9 15Q10 9 15 7Z"
      fill="${primaryColor}"
      stroke="var(--muted)"
      stroke-width="0.6"
    />
    <path
      d="M20 55H64V62H20ZM20 65H64V67H20ZM3.6 43L17.5 46L16.3 52L2.4 49ZM80.4 43L66.5 46L67.7 52L81.6 49ZM32 2L42 12L52 2L55 3L42 16L29 3Z"
      fill="${secondaryColor}"
    />
    <text x="42" y="40" text-anchor="middle" fill="${textColor}">${abbrev}</text>
  </svg>`;
}
