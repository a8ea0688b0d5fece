// Prints the HTML on stdin to a PDF on stdout, as Android's web view does.
import { chromium } from '@playwright/test';
import { text } from 'node:stream/consumers';
import { findChromium } from '../../e2e/support/chromium.js';

const html = await text(process.stdin);
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage({
    javaScriptEnabled: false,
    offline: true,
  });
  await page.setContent(html);
  process.stdout.write(await page.pdf({ preferCSSPageSize: true }));
} finally {
  await browser.close();
}
