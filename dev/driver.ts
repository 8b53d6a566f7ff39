import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;
type Role = 'button' | 'radio' | 'checkbox';
type Upload = Parameters<Locator['setInputFiles']>[0];

const escaped = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

export const upload = (name: string, buffer: Buffer, mimeType = 'application/octet-stream') => ({
  name,
  buffer,
  mimeType,
});

/** Works the web build by the names that a screen reader would give, and counts what a user would have done. */
export class Driver {
  taps = 0;
  typedFields = 0;

  constructor(readonly page: Page) {}

  control(name: Name, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  field(label: string): Locator {
    return this.page.getByRole('textbox', { name: new RegExp(`^${escaped(label)}(, \\S+)?$`) }).last();
  }

  text(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** The live result in a method's bar, or the final value on Results. */
  get result(): Locator {
    return this.page.getByRole('status');
  }

  get report(): Locator {
    return this.page.frameLocator('iframe').locator('body');
  }

  /** Takes the hand away afterwards, so that the next tap is never the second half of a double tap. */
  async tapOn(target: Locator): Promise<void> {
    this.taps++;
    await target.click();
    await this.page.mouse.move(0, 0);
  }

  async tap(name: Name, role?: Role): Promise<void> {
    await this.tapOn(this.control(name, role));
  }

  /** Taps each button in turn. */
  async go(...names: Name[]): Promise<void> {
    for (const name of names) await this.tap(name);
  }

  /** Types over a field's text, after a tap unless it has the focus already. */
  async type(label: string, text: string | number): Promise<void> {
    const field = this.field(label);
    if (!(await field.evaluate((input) => input === document.activeElement))) await this.tapOn(field);
    this.typedFields++;
    await field.fill(String(text));
  }

  async pressReturn(): Promise<void> {
    this.taps++;
    await this.page.keyboard.press('Enter');
  }

  async pick(label: string, option: Name): Promise<void> {
    await this.tap(new RegExp(`^${escaped(label)}:`));
    await this.tap(option, 'radio');
  }

  async giveFiles(button: Name, files: Upload): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(files);
  }

  async download(button: Name): Promise<{ name: string; bytes: Buffer }> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
  }

  /** The previewed report, as the browser prints it. Playwright prints no frame, so it gets a tab of its own. */
  async printReport(): Promise<Buffer> {
    await this.report.locator('h1').waitFor();
    const tab = await this.page.context().newPage();
    await tab.goto(await this.report.evaluate(() => document.URL));
    return tab.pdf({ preferCSSPageSize: true });
  }
}

export async function printToPdf(page: Page, html: string): Promise<Buffer> {
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}
