import type { Page } from 'playwright-core';

const COLOR_BY_PART = {
  advertisement: [0, 0, 255],
  blank: [0, 0, 0],
  recap: [0, 255, 0],
  skipButton: [255, 255, 0],
};
/** The conversion from YUV shifts a video's colour. */
const CHANNEL_TOLERANCE = 48;

function identifyPart(color: number[]) {
  const entry = Object.entries(COLOR_BY_PART).find(([, partColor]) =>
    partColor.every((channel, index) => Math.abs(channel - color[index]) < CHANNEL_TOLERANCE),
  );
  return entry?.[0] ?? 'spoiler';
}

/** Names what a screenshot shows. One pixel of any unknown colour counts as a `spoiler`. */
export async function listVisibleParts(page: Page) {
  const screenshot = await page.screenshot({ caret: 'initial' });
  const colors = await page.evaluate(async (bytes) => {
    const image = await createImageBitmap(new Blob([bytes]));
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { buffer } = context.getImageData(0, 0, image.width, image.height).data;
    const pixels = new Set(new Uint32Array(buffer));
    return [...pixels].map((pixel) => [...new Uint8Array(Uint32Array.of(pixel).buffer)]);
  }, new Uint8Array(screenshot));
  return [...new Set(colors.map(identifyPart))].sort();
}
