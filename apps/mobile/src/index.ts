export { App } from './App';
export type { AppServices } from './bootstrap/appServices';
export { createAppServices } from './bootstrap/createAppServices';
export type { PushMessage, PushService } from './push/pushService';
export { usePalette } from './theme/ThemeProvider';
