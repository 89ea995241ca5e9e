import type { Locator, Page } from 'playwright-core';
import type { Messages } from '../../apps/mobile/src/i18n/en.ts';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the browser preview as a viewer does: by role and label, in the viewer's language. */
export class PreviewDriver {
  constructor(
    readonly page: Page,
    readonly messages: Messages,
    private readonly baseSettings: object,
  ) {}

  async launchApp(settings: object = {}, path = '/'): Promise<void> {
    const state = { hasCompletedWelcome: true, ...this.baseSettings, ...settings };
    await this.page.addInitScript(
      (json) => localStorage.setItem('freshice.settings', json),
      JSON.stringify({ version: 1, state }),
    );
    await this.page.goto(path);
  }

  /** Serves the app at `path`, where the server has the link page. */
  async launchFromLink(path: string): Promise<void> {
    const response = await this.page.request.get('/');
    await this.page.route(`**${path}`, (route) => route.fulfill({ response }));
    await this.launchApp({}, path);
  }

  /** Finds the first control whose label contains `name`. */
  findControl(name: string, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name }).first();
  }

  async pressControl(name: string, role?: Role): Promise<void> {
    await this.findControl(name, role).click();
  }

  async waitUntilEnabled(name: string): Promise<void> {
    await this.findControl(name).click({ trial: true });
  }

  async scrollToTopOfScreen(name: string, role: Role = 'heading'): Promise<void> {
    await this.findControl(name, role).evaluate((element) => {
      element.style.scrollMarginTop = '16px';
      element.scrollIntoView();
    });
  }

  async rotateToLandscape(): Promise<void> {
    const viewport = this.page.viewportSize();
    if (viewport)
      await this.page.setViewportSize({ width: viewport.height, height: viewport.width });
  }

  async failRequests(urlPattern: RegExp): Promise<void> {
    await this.page.route(urlPattern, (route) => route.fulfill({ status: 503 }));
  }

  async suspendRequests(urlPattern: RegExp): Promise<void> {
    await this.page.route(urlPattern, () => undefined);
  }
}

/** Brings the app to the state to capture. */
export type Scene = (driver: PreviewDriver, messages: Messages) => Promise<void>;
