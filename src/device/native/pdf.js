import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { WHITE } from '../../theme/tokens';

const CONVERSION_TIMEOUT_MS = 40000;

// During a conversion, Android rejects a second one, and iOS drops the promise of the first.
const conversionMutex = new Mutex();

// If iOS ends the web view's process, the library's promise never settles.
const generateWithTimeout = options =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`exceeded timeoutMs=${CONVERSION_TIMEOUT_MS}`)),
      CONVERSION_TIMEOUT_MS,
    );
    generatePDF(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/** Prints with the system's web view, which takes any glyph that a font lacks from the system's fonts. */
export default {
  /** Whether the HTML must set its margins in a CSS @page rule. Otherwise printHtml adds them. */
  usesPageRule: Platform.OS === 'android',

  /** Resolves to the base64 of a bundled font. The web view cannot see the app's fonts. */
  readFont: family =>
    Platform.OS === 'android'
      ? readFileAssets(`fonts/${family}.ttf`, 'base64')
      : readFile(`${MainBundlePath}/fonts/${family}.ttf`, 'base64'),

  /** Resolves to the URI of a temporary PDF. The page's lengths are in whole points. */
  printHtml: async (html, { width, height, margin }) => {
    const { filePath } = await conversionMutex.runExclusive(() =>
      generateWithTimeout({
        html,
        width,
        height,
        // Only iOS reads these. Its default paper is beige.
        padding: margin,
        bgColor: WHITE,
        shouldPrintBackgrounds: true,
      }),
    );
    return `file://${encodeURI(filePath)}`;
  },
};
