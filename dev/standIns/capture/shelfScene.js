import { createGradient, fillEllipse, fillRectangle, fillText } from './canvas';

const SHELF_HEIGHT = 290;
const PRODUCTS = [
  { name: 'OATS', color: '#C8452F', price: '£1.85' },
  { name: 'ZEST', color: '#E9A321', price: '£2.40' },
  { name: 'AQUA', color: '#2C76B8', price: '£0.95' },
  { name: 'MINT', color: '#3C9160', price: '£3.10' },
  { name: 'PLUM', color: '#7A3E78', price: '£2.75' },
  { name: 'CHAI', color: '#B9672B', price: '£1.50' },
  { name: 'KELP', color: '#1F7F86', price: '£4.20' },
];
const LABEL_COLOR = '#F8F2E4';
const CURVED_SHADING = ['#0005', '#FFF4', '#FFF0', '#0001', '#0006'];

const shadeCylinder = (context, rectangle, radii) => {
  const [x, , width] = rectangle;
  const shading = createGradient(context, [x, 0, x + width, 0], CURVED_SHADING);
  fillRectangle(context, shading, rectangle, radii);
};

// Each package is drawn upwards from its bottom left corner.
const drawCarton = (context, { name, color }) => {
  fillRectangle(context, color, [0, -196, 124, 196], 3);
  fillRectangle(context, '#0003', [112, -196, 12, 196]);
  fillRectangle(context, '#FFF3', [0, -196, 112, 12]);
  fillText(context, LABEL_COLOR, name, [56, -142, 30]);
  fillEllipse(context, LABEL_COLOR, [56, -76, 42, 42]);
  fillEllipse(context, color, [54, -72, 23, 21]);
  fillEllipse(context, '#4C8F45', [68, -96, 13, 6]);
  fillRectangle(context, '#FFFA', [18, -20, 76, 6], 3);
};

const drawBottle = (context, { name, color }) => {
  const body = [0, -170, 64, 170];
  const radii = [30, 30, 10, 10];
  fillRectangle(context, color, [21, -198, 22, 40]);
  fillRectangle(context, '#E8EAEE', [18, -212, 28, 18], 4);
  fillRectangle(context, color, body, radii);
  fillRectangle(context, LABEL_COLOR, [0, -116, 64, 72]);
  fillText(context, color, name, [32, -84, 17]);
  fillEllipse(context, color, [32, -64, 9, 9]);
  shadeCylinder(context, body, radii);
};

const drawTins = (context, { name, color }) => {
  for (const y of [-90, -181]) {
    fillRectangle(context, '#C3C8D0', [0, y, 82, 90], 5);
    fillRectangle(context, color, [0, y + 6, 82, 78]);
    fillEllipse(context, LABEL_COLOR, [41, y + 45, 34, 22]);
    fillText(context, color, name, [41, y + 52, 18]);
    shadeCylinder(context, [0, y, 82, 90], 5);
  }
};

const PACKAGES = [
  { drawPackage: drawCarton, width: 130, count: 2 },
  { drawPackage: drawBottle, width: 69, count: 3 },
  { drawPackage: drawTins, width: 86, count: 3 },
];

const drawShelf = (context, shelfIndex, variant) => {
  const { drawPackage, width, count } =
    PACKAGES[(shelfIndex + variant) % PACKAGES.length];
  const backPanel = createGradient(
    context,
    [0, -250, 0, 0],
    ['#1F232A', '#69707B'],
  );
  const edge = createGradient(context, [0, 0, 0, 40], ['#EEF0F3', '#AEB4BE']);
  fillRectangle(context, backPanel, [-300, -250, 1500, 250]);
  fillRectangle(context, edge, [-300, 0, 1500, 40]);

  for (let groupIndex = 0; groupIndex < 6; groupIndex += 1) {
    const product =
      PRODUCTS[(groupIndex + shelfIndex * 3 + variant * 2) % PRODUCTS.length];
    const groupX = groupIndex * (width * count + 14) - 110 - shelfIndex * 25;
    for (let index = 0; index < count; index += 1) {
      context.save();
      context.translate(groupX + index * width, 0);
      drawPackage(context, product);
      context.restore();
    }
    const tagColor = (groupIndex + shelfIndex) % 3 === 0 ? '#FFDD3C' : '#FFF';
    fillRectangle(context, tagColor, [groupX + 56, 5, 92, 30], 2);
    fillText(context, '#1B1F27', product.price, [groupX + 102, 28, 21]);
  }
};

/** Shop shelves. Each `variant` arranges the products differently. */
export const drawShelfScene = (context, variant) => {
  for (let shelfIndex = 0; shelfIndex < 6; shelfIndex += 1) {
    context.save();
    context.transform(1, -0.025, 0, 1, 0, shelfIndex * SHELF_HEIGHT - 10);
    drawShelf(context, shelfIndex, variant);
    context.restore();
  }
};
