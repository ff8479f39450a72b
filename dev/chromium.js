import which from 'which';

/** Playwright's launch options for the Chromium that is already installed. */
export function chromiumOptions() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath =
    process.env.CHROMIUM_PATH ||
    names.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.',
    );
  return { executablePath };
}
