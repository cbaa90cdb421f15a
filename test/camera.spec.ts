import sharp from 'sharp';
import { findBrowser } from './support/browser';
import { type App, expect, test } from './support/fixtures';
import { importFile, menuCameraFlags, menuPhoto } from './support/photos';

const menu = await menuPhoto();
test.use({
  launchOptions: {
    executablePath: await findBrowser(),
    args: [...(await menuCameraFlags()), '--deny-permission-prompts'],
  },
});

const blocks = (app: App) => app.page.getByRole('listitem');
const WHOLE_MENU = [
  /Menú del día/,
  /Sopa de ajo 6,50/,
  /Gambas al ajillo 11,00/,
  /Croquetas de jamón 8,50/,
  /Pollo asado 12,00.*chicken.*12[.,]00/i,
];

async function importPhoto(app: App, photo: Buffer, type?: string) {
  await app.open('/camera');
  await importFile(app.button('Import photo'), photo, type);
}

test('Acceptance 6: a photographed menu is listed with translations, and saved with a thumbnail', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['camera']);
  await app.open();
  await app.tab('Camera').click();
  await app.button('Take photo').click();
  await app.button('Translate').click();
  await expect(blocks(app)).toHaveText(WHOLE_MENU);
  await expect(page.getByText('This photo is in Spanish')).toBeVisible();

  await app.button('Save').click();
  await expect(app.alert('Saved to History')).toBeVisible();
  await app.open('/history?filter=camera');
  await expect(app.entries).toHaveCount(1);
  await app.entries.click();
  await expect(page.getByAltText('Photo of the original')).toHaveJSProperty('naturalHeight', 400);
});

test('Acceptance 7: with the camera refused, Open Settings shows and import works', async ({ app }) => {
  await app.open('/camera');
  await expect(app.button('Open Settings')).toBeVisible();
  await importFile(app.button('Import photo'), menu);
  await app.button('Translate').click();
  await expect(blocks(app)).toHaveText(WHOLE_MENU);
});

test('a large photo with a rotation tag is sent upright, at 2,000 px, with no tags', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (form) {
      window.sentImage = form.get('image');
      send.call(this, form);
    };
  });
  const large = await sharp(menu).resize(2500).toBuffer();
  await importPhoto(app, await sharp(large).rotate(-90).withMetadata({ orientation: 6 }).toBuffer());
  await app.button('Translate').click();
  await expect(blocks(app)).toHaveText(WHOLE_MENU);

  const sent = await page.evaluate(async () => new Uint8Array(await window.sentImage.arrayBuffer()));
  const { format, width, height, exif } = await sharp(sent).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1667, height: 2000 });
});

test('only the cropped part is read, and a tap on the photo finds its row', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await importPhoto(app, await sharp(menu).rotate(-90).toBuffer());
  await app.button('Rotate').click();
  const photo = page.getByAltText('Your photo').last();
  const whole = await photo.boundingBox();
  await page.getByRole('slider', { name: 'Top edge' }).hover();
  await page.mouse.down();
  await page.mouse.move(whole.x + whole.width / 2, whole.y + 0.538 * whole.height, { steps: 40 });
  await page.mouse.up();
  await app.button('Translate').click();
  await expect(blocks(app)).toHaveText(WHOLE_MENU.slice(3));

  await page.getByText(/^roast(ed)? chicken$/i).click();
  await blocks(app).last().getByRole('button', { name: 'Copy original' }).click();
  await expect(app.alert('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^Pollo asado 12,00/);
  await page.getByRole('radio', { name: 'Original' }).click();
  await expect(page.getByText(/^roast(ed)? chicken$/i)).toBeHidden();
  await app.button('Translate all').click();
  await expect(page.getByRole('dialog').getByRole('region').first()).toContainText(/ham[^]*chicken/i);
});

test('two fingers zoom the photo', async ({ app, page, context }) => {
  await importPhoto(app, menu);
  await app.button('Translate').click();
  await expect(blocks(app)).toHaveCount(5);
  const photo = page.getByAltText('Your photo');
  const { width } = await photo.boundingBox();

  const screen = await context.newCDPSession(page);
  for (let apart = 20; apart <= 140; apart += 10) {
    const touchPoints = [-1, 1].map((side, id) => ({ id, x: 195 + side * apart, y: 240 }));
    await screen.send('Input.dispatchTouchEvent', {
      type: apart === 20 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(1.5 * width);
  await app.button('Zoom out').click();
  await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(width);
});

test('a file that is no picture, and a picture with no text, each say so', async ({ app, page }) => {
  await importPhoto(app, Buffer.from('not a picture'));
  await expect(app.alert('Couldn’t open that file')).toBeVisible();
  const sky = sharp({ create: { width: 600, height: 400, channels: 3, background: 'skyblue' } });
  await importFile(app.button('Import photo'), await sky.png().toBuffer(), 'image/png');
  await app.button('Translate').click();
  await expect(page.getByText('No text found – try closer or better light')).toBeVisible();

  await page.reload();
  await expect(app.button('Import photo')).toBeVisible();
});

test('a camera that opens after its tab was left is turned off', async ({ app, page, context }) => {
  await context.grantPermissions(['camera']);
  await page.addInitScript(() => {
    const { mediaDevices } = navigator;
    const open = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async (constraints) => {
      await new Promise((resolve) => (window.letCameraOpen = resolve));
      return (window.cameraStream = await open(constraints));
    };
  });
  await app.open('/camera');
  await page.waitForFunction(() => 'letCameraOpen' in window);
  await app.tab('Translate').click();
  await expect(app.input).toBeVisible();
  await page.evaluate(() => window.letCameraOpen());
  await expect.poll(() => page.evaluate(() => window.cameraStream?.active)).toBe(false);
});
