// Renders highlight.mp4. Needs Chromium and ffmpeg.
import { execFileSync } from 'node:child_process';
import { launchChromium } from '../support/launch-chromium.ts';
import { drawFrame, FRAME_SIZE } from './draw-frame.ts';

const DURATION_SEC = 8;
const FRAME_RATE = 30;

const browser = await launchChromium();
const page = await browser.newPage({ viewport: FRAME_SIZE });
const frames: Buffer[] = [];
for (let frameIndex = 0; frameIndex < DURATION_SEC * FRAME_RATE; frameIndex += 1) {
  await page.setContent(drawFrame(frameIndex / FRAME_RATE));
  frames.push(await page.screenshot());
}
await browser.close();

const ffmpegArguments = [
  `-y -loglevel error -f image2pipe -framerate ${FRAME_RATE} -i -`,
  '-c:v libx264 -profile:v main -level 3.1 -pix_fmt yuv420p -preset veryslow -tune animation',
  '-crf 28 -movflags +faststart highlight.mp4',
].flatMap((line) => line.split(' '));
execFileSync('ffmpeg', ffmpegArguments, { cwd: import.meta.dirname, input: Buffer.concat(frames) });
