import type { Locator } from '@playwright/test';

/** Drags a row to the left and keeps hold of it. `page.mouse.up()` lets go. */
export async function dragLeft(row: Locator, distance = 170): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  const start = { x: x + width - 10, y: y + height / 2 };
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(start.x - distance, start.y, { steps: 10 });
}
