import { expect } from '@playwright/test';

// react-native-sortables ignores a touch until it has measured its items and positioned them.
const POSITIONED_ITEM =
  'xpath=ancestor::*[contains(@style, "position: absolute") and contains(@style, "z-index")][1]';

/** Drags the SortableList item named `label` onto the one named `targetLabel`. */
export const dragSortableItem = async (page, label, targetLabel) => {
  const [handle, targetHandle] = [label, targetLabel].map(name =>
    page.getByRole('button', { name: `Reorder ${name}`, exact: true }),
  );
  const pollBox = (locator, property) =>
    expect.poll(async () => (await locator.boundingBox())[property]);

  await expect(
    handle.locator(POSITIONED_ITEM).getByRole('button', { name: /^Reorder / }),
  ).toHaveCount(1);
  await handle.hover();
  const source = await handle.boundingBox();
  const target = await targetHandle.boundingBox();

  // The active item is scaled up. A move before that would cancel the gesture.
  await page.mouse.down();
  await pollBox(handle, 'width').toBeGreaterThan(source.width);

  await page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height / 2,
    { steps: 10 },
  );
  await pollBox(targetHandle, 'y').not.toBeCloseTo(target.y, 0);
  await page.mouse.up();

  await pollBox(handle, 'width').toBeCloseTo(source.width);
};
