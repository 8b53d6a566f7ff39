import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder: string) => NAMES.map((name) => join(folder, name)));

/** The browser in CHROMIUM_PATH, or one on the PATH, or else Playwright's own. */
export const LAUNCH_OPTIONS = { executablePath: process.env.CHROMIUM_PATH ?? onPath.find(existsSync) };
