export * from './layout.ts';
export * from './motion.ts';
export * from './palettes.ts';
export * from './typography.ts';
