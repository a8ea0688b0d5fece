import regularFontUrl from '../../assets/fonts/Inter-Regular.ttf';
import semiBoldFontUrl from '../../assets/fonts/Inter-SemiBold.ttf';
import { FONTS } from '../../src/theme/tokens';
import files from './files';

const FONT_URLS = {
  [FONTS.regular]: regularFontUrl,
  [FONTS.semiBold]: semiBoldFontUrl,
};

const requestPdf = async html => {
  const response = await fetch(`${process.env.API_URL}/dev/pdf`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ html }),
  });
  if (!response.ok) {
    throw new Error(`POST /dev/pdf returned status=${response.status}`);
  }
  return response.blob();
};

/**
 * A web page cannot print to a file, so Chromium prints on the development server, in simulated
 * offline mode too. Without that server or Chromium, the result is the HTML itself.
 */
export default {
  usesPageRule: true,
  readFont: family => files.readBase64(FONT_URLS[family]),
  printHtml: async html =>
    URL.createObjectURL(
      await requestPdf(html).catch(
        () => new Blob([html], { type: 'text/html' }),
      ),
    ),
};
