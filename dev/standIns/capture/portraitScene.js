import { createGradient, fillEllipse, fillRectangle } from './canvas';

const SKIN_COLOR = '#C98F68';

/** A field worker in a hard hat, as the front camera sees them. */
export const drawPortraitScene = context => {
  const wall = createGradient(
    context,
    [0, 0, 900, 1200],
    ['#D5DEE8', '#8796A8'],
  );
  fillRectangle(context, wall, [-300, 0, 1500, 1200]);

  fillRectangle(context, '#27364D', [90, 830, 720, 420], [220, 220, 0, 0]);
  for (const x of [215, 555]) {
    fillRectangle(context, '#F58220', [x, 835, 130, 400], [36, 36, 0, 0]);
    fillRectangle(context, '#E4E8EE', [x + 45, 835, 40, 400]);
  }

  fillRectangle(context, '#B57C58', [375, 700, 150, 200], 70);
  fillEllipse(context, SKIN_COLOR, [450, 560, 205, 48]);
  fillEllipse(context, SKIN_COLOR, [450, 550, 175, 220]);
  fillEllipse(context, '#2B211C', [385, 545, 14, 17]);
  fillEllipse(context, '#2B211C', [515, 545, 14, 17]);
  fillEllipse(context, '#B57C58', [450, 612, 22, 15]);
  fillRectangle(context, '#FFF', [398, 660, 104, 36], [4, 4, 52, 52]);

  fillRectangle(context, '#F7F8FA', [265, 270, 370, 185], [185, 185, 0, 0]);
  fillRectangle(context, '#DFE3EA', [232, 435, 436, 38], 19);
};
