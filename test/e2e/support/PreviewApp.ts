import { expect, type Locator, type Page } from '@playwright/test';
import type { Scenario, SeedRecord } from '../../../dev/preview/previewControls';
import { WINDOW_SIZES } from './windowSizes';

const LAUNCH_TIMEOUT_MS = 90_000;
/** Longer than every long-press threshold in the app. */
const LONG_PRESS_MS = 800;
const DRAG_STEP_COUNT = 10;

interface Point {
  x: number;
  y: number;
}

interface LaunchOptions {
  scenario?: Scenario;
  device?: string;
  records?: SeedRecord[];
}

/** Drives one simulated device. */
export class PreviewApp {
  constructor(
    readonly page: Page,
    readonly sizeName: keyof typeof WINDOW_SIZES,
    /** Devices with the same ID share one fake iCloud. */
    readonly iCloudAccountId: string,
  ) {}

  get isCompact() {
    return WINDOW_SIZES[this.sizeName].viewport.width < 700;
  }

  async launch({ scenario = 'demo', device = 'a', records = [] }: LaunchOptions = {}) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: WINDOW_SIZES[this.sizeName].insets,
    });
    await this.page.addInitScript(
      seedRecords => Object.assign(window, { racksideSeedRecords: seedRecords }),
      records,
    );
    await this.page.goto(
      `${process.env.RACKSIDE_PREVIEW_URL}/?scenario=${scenario}&device=${device}&icloud=${this.iCloudAccountId}`,
    );
    await this.waitForFirstScreen();
  }

  /** Ends the app without warning, and launches it again with its stored data. */
  async restart() {
    await this.page.reload();
    await this.waitForFirstScreen();
  }

  getButton(name: string | RegExp, scope: Page | Locator = this.page) {
    return scope.getByRole('button', { name, exact: true });
  }

  tapButton(name: string | RegExp, scope?: Locator) {
    return this.getButton(name, scope).tap();
  }

  tapTab(name: string | RegExp) {
    return this.page.getByRole('tab', { name, exact: true }).tap();
  }

  tapMenuItem(name: string | RegExp) {
    return this.page.getByRole('menuitem', { name }).tap();
  }

  fillField(label: string, text: string) {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Answers the file picker that `openPicker` opens. */
  async pickFiles(
    openPicker: () => Promise<void>,
    contentsByName: Record<string, string | Buffer>,
  ) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(
      Object.entries(contentsByName).map(([name, content]) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      })),
    );
  }

  async openDestination(name: 'Servers' | 'Snippets' | 'Keys' | 'Settings') {
    if (this.isCompact) {
      await this.tapButton('Open menu');
    }
    await this.tapButton(name, this.page.getByRole('navigation'));
  }

  async openSettingsSection(title: string) {
    await this.openDestination('Settings');
    await this.getButton(new RegExp(`^${title}`))
      .first()
      .tap();
  }

  /** A card's accessibility label starts with the server's name and a comma. */
  getServerCard(name: string) {
    const cards = this.page.getByRole('button', { name: new RegExp(`^${name},`) });
    return cards.and(this.page.locator(':not([role="navigation"] *)'));
  }

  async openServer(name: string, tab?: 'Metrics' | 'Files' | 'Containers' | 'AI') {
    await this.getServerCard(name).tap();
    if (tab) {
      await this.tapTab(tab);
    }
  }

  /** Touches `start`, holds for `holdMs`, moves to `end` and lifts. */
  async dragFinger(start: Point, end: Point, holdMs = 0) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    await this.page.waitForTimeout(holdMs);
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      const fraction = step / DRAG_STEP_COUNT;
      const point = {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      };
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async getCenter(locator: Locator): Promise<Point> {
    await expect(locator).toBeVisible();
    const { x, y, width, height } = (await locator.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  }

  longPress(point: Point) {
    return this.dragFinger(point, point, LONG_PRESS_MS);
  }

  private waitForFirstScreen() {
    return expect(this.page.getByRole('heading').first()).toBeVisible({
      timeout: LAUNCH_TIMEOUT_MS,
    });
  }
}
