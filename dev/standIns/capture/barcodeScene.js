import { createGradient, fillRectangle, fillText } from './canvas';

const INK_COLOR = '#1B1F27';

/** A parcel whose label shows `code`. The bars are decorative. */
export const drawBarcodeScene = (context, code) => {
  const cardboard = createGradient(
    context,
    [0, 0, 900, 1200],
    ['#CFA56F', '#9C7444'],
  );
  fillRectangle(context, cardboard, [0, 0, 900, 1200]);
  fillRectangle(context, '#E6CB9C99', [0, 190, 900, 130]);
  fillRectangle(context, '#0003', [0, 253, 900, 4]);
  fillText(context, '#4A341C99', '↑↑ THIS WAY UP', [450, 960, 46]);

  fillRectangle(context, '#FBFAF6', [245, 465, 410, 270], 10);
  fillText(context, INK_COLOR, 'ROLLED OATS 12 × 500 g', [450, 512, 23]);
  for (let index = 0; index < 30; index += 1) {
    const width = 2 + ((code.charCodeAt(index % code.length) + index) % 4) * 2;
    fillRectangle(context, INK_COLOR, [287 + index * 11, 536, width, 136]);
  }
  fillText(context, INK_COLOR, code, [450, 710, 28]);
};
