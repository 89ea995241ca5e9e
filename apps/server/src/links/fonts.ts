import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import type { FastifyInstance } from 'fastify';

const FONT_FILES = {
  'Bebas Neue': '@fontsource/bebas-neue/files/bebas-neue-latin-400-normal.woff2',
  Oxanium: '@fontsource/oxanium/files/oxanium-latin-600-normal.woff2',
};

function getFontPath(fontFile: string): string {
  return `/fonts/${basename(fontFile)}`;
}

export const FONT_FACE_RULES = Object.entries(FONT_FILES)
  .map(
    ([family, fontFile]) =>
      `@font-face { font-family: '${family}'; src: url(${getFontPath(fontFile)}); font-display: swap; }`,
  )
  .join('\n');

export async function registerFontRoutes(fastify: FastifyInstance): Promise<void> {
  for (const fontFile of Object.values(FONT_FILES)) {
    const font = await readFile(createRequire(import.meta.url).resolve(fontFile));
    fastify.get(getFontPath(fontFile), (_request, reply) =>
      reply.type('font/woff2').header('cache-control', 'public, max-age=604800').send(font),
    );
  }
}
