import { Logger } from '@nestjs/common';
import { onTestFinished, vi } from 'vitest';

/** Returns an array that receives the warnings logged during the current test. */
export function captureWarnings() {
  const warnings = [];
  const spy = vi.spyOn(Logger.prototype, 'warn').mockImplementation((message) => {
    warnings.push(message);
  });
  onTestFinished(() => spy.mockRestore());
  return warnings;
}
