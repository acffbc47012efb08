import which from 'which';

export const phone = { width: 390, height: 844 };
export const desk = { width: 1440, height: 900 };

function chromiumPath() {
  const { CHROMIUM_PATH } = process.env;
  const names = CHROMIUM_PATH ? [CHROMIUM_PATH] : ['chromium', 'chromium-browser', 'google-chrome'];
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (found) return found;
  console.error('Chromium was not found. Install it, or set CHROMIUM_PATH to its program.');
  process.exit(1);
}

export function chromiumOptions(extraArgs: string[] = []) {
  return {
    executablePath: chromiumPath(),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--enable-unsafe-swiftshader',
      '--use-fake-device-for-media-stream',
      // Each new window would spend a second on loading an address bar that nobody sees.
      '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup',
      ...extraArgs,
    ],
  };
}
