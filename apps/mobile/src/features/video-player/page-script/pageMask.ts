import { darkPalette } from '@freshice/design-tokens';
import type { PlaybackSnapshot } from './playerAdapter';
import { listRoots } from './videoElements';

const PICTURE_ATTRIBUTE = 'data-freshice-picture';

/** Matches every element with the specificity of three ids, which outranks the page's own rules. */
const ANY = ':not(#freshice):not(#freshice):not(#freshice)';
const PICTURE = `${ANY}[${PICTURE_ATTRIBUTE}]`;

const ADVERTISEMENT_PARTS = [
  '[class~="ad-container"]',
  '[class*="-ad-container"]',
  'iframe[src*="//imasdk.googleapis.com/"]',
  'button[class*="skip" i]',
  '[role="button"][class*="skip" i]',
  '.vast-skip-button',
].flatMap((selector) => [`${selector}${ANY}`, `${selector} ${ANY}`]);

/** Hides everything and exempts the picture, so that an unknown overlay is hidden too. */
const PICTURE_ONLY_RULES = `
  ${ANY}, ${ANY}::before, ${ANY}::after {
    visibility: hidden !important;
    transition: none !important;
  }
  html${ANY}, body${ANY} { background: ${darkPalette.surface} !important; overflow: hidden !important; }
  .vjs-control-bar${ANY}, ${ANY}::backdrop { display: none !important; }
  video::-webkit-media-controls { display: none !important; }
  ${PICTURE} { visibility: visible !important; }`;

const CONTENT_RULES = `${PICTURE_ONLY_RULES}
  video${PICTURE} {
    position: fixed !important;
    top: 0 !important;
    left: 0 !important;
    width: 100% !important;
    height: 100% !important;
    z-index: 2147483647 !important;
    object-fit: contain !important;
    background: ${darkPalette.surface} !important;
    pointer-events: none !important;
  }`;

const ADVERTISEMENT_RULES = `${PICTURE_ONLY_RULES}
  ${ADVERTISEMENT_PARTS.join()} { visibility: visible !important; }`;

/** Uses opacity, because browsers suspend autoplay and frames under `visibility: hidden`. */
const BLANK_RULES = `${PICTURE_ONLY_RULES}
  body${ANY} { opacity: 0 !important; }`;

function selectRules(status: PlaybackSnapshot['status']): string {
  if (status === 'playing') return CONTENT_RULES;
  return status === 'advertisement' ? ADVERTISEMENT_RULES : BLANK_RULES;
}

/** Returns a function that hides every part of the page that a snapshot does not need. */
export function createPageMask(): (snapshot: PlaybackSnapshot) => void {
  // Unlike a <style> element, an adopted sheet is exempt from the page's content security policy.
  const sheet = new CSSStyleSheet();
  let currentRules: string | undefined;
  let currentPicture: Element | undefined;

  return ({ status, picture }) => {
    const rules = selectRules(status);
    if (rules !== currentRules) sheet.replaceSync(rules);
    currentRules = rules;

    if (picture !== currentPicture) currentPicture?.removeAttribute(PICTURE_ATTRIBUTE);
    picture?.toggleAttribute(PICTURE_ATTRIBUTE, true);
    currentPicture = picture;

    for (const root of listRoots()) {
      if (root.adoptedStyleSheets.includes(sheet)) continue;
      root.adoptedStyleSheets = [...root.adoptedStyleSheets, sheet];
    }
  };
}
