const { existsSync } = require('node:fs');
const path = require('node:path');

/** CHROMIUM_PATH, else `chromium` on PATH, else undefined, which selects Playwright's own. */
const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(path.delimiter)
    .map(directory => path.join(directory, 'chromium'))
    .find(existsSync);

module.exports = { findChromium };
