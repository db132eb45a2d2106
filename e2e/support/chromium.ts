import which from 'which';

/** The system's own Chromium, so that Playwright downloads no browser. */
export const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');
