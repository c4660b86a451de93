import { findProgram } from './run.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** A Chromium on PATH. Without one, Playwright uses its own. */
export const chromiumOnPath = () => NAMES.map(findProgram).find(Boolean);
