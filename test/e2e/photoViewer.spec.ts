import { upload } from '../../dev/driver';
import { drawPhoto } from '../../dev/samples/drawPhoto';
import { expect, test } from './fixtures';

test('a picture past the limit is left out, and a mouse swipes, zooms and drags the others', async ({
  app,
  page,
}) => {
  const jpeg = await drawPhoto(page, 0, 1600, 1200);
  const huge = Buffer.from(jpeg);
  huge.write('2fd03fc0', huge.indexOf('ffc00011', 0, 'hex') + 5, 'hex');
  await app.tap('New');
  await app.giveFiles(
    'Gallery',
    [jpeg, huge, jpeg].map((bytes, i) => upload(`${i}.jpg`, bytes, 'image/jpeg')),
  );
  await expect(app.text(/2 of 3 photos were added.\s1 was left out.*50 megapixels/)).toBeVisible();

  await app.tap('Photo 1');
  const frame = await page.getByTestId('photo frame').boundingBox();
  const [x, y] = [frame.x + frame.width / 2, frame.y + frame.height / 2];
  const drawn = () => page.getByTestId('photo').boundingBox();
  const scale = async () => (await drawn()).width / frame.width;
  async function dragLeft() {
    await page.mouse.move(x + 100, y);
    await page.mouse.down();
    await page.mouse.move(x - 100, y, { steps: 10 });
    await page.mouse.up();
  }

  await dragLeft();
  await expect(app.text('2 of 2')).toBeVisible();
  await page.mouse.dblclick(x, y);
  await expect.poll(scale).toBeCloseTo(3);
  const before = await drawn();
  await dragLeft();
  await expect.poll(async () => before.x - (await drawn()).x).toBeGreaterThan(150);
  await app.tap('Zoom out');
  await expect.poll(scale).toBeCloseTo(1.5);
});
