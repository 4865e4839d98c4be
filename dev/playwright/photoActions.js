import { PNG } from 'pngjs';

const PORTRAIT_SIZE_PX = 600;
const BACKGROUND_COLOR = [250, 214, 165];
/** Front to back, in percent of the image's size. */
const PORTRAIT_CIRCLES = [
  { x: 43, y: 45, radius: 1.8, color: [61, 38, 30] },
  { x: 57, y: 45, radius: 1.8, color: [61, 38, 30] },
  { x: 50, y: 49, radius: 7, color: [205, 141, 104] },
  { x: 50, y: 53, radius: 6, color: [255, 255, 255] },
  { x: 50, y: 47, radius: 19, color: [205, 141, 104] },
  { x: 50, y: 69, radius: 9, color: [187, 124, 90] },
  { x: 50, y: 108, radius: 38, color: [47, 111, 143] },
  { x: 50, y: 42, radius: 27, color: [61, 38, 30] },
];

function drawPortrait() {
  const image = new PNG({ width: PORTRAIT_SIZE_PX, height: PORTRAIT_SIZE_PX });
  const scale = 100 / PORTRAIT_SIZE_PX;
  for (let pixelIndex = 0; pixelIndex < PORTRAIT_SIZE_PX ** 2; pixelIndex += 1) {
    const pixelX = (pixelIndex % PORTRAIT_SIZE_PX) * scale;
    const pixelY = Math.floor(pixelIndex / PORTRAIT_SIZE_PX) * scale;
    const circle = PORTRAIT_CIRCLES.find(({ x, y, radius }) => Math.hypot(pixelX - x, pixelY - y) < radius);
    image.data.set([...(circle?.color ?? BACKGROUND_COLOR), 255], pixelIndex * 4);
  }
  return PNG.sync.write(image);
}

/** Starts on a form with a photo field. */
export async function openPhotoMenu(page, t) {
  const name = new RegExp(`${t('photos:states.empty.label')}|${t('photos:states.available.label')}`);
  await page.getByRole('button', { name }).click();
}

/** Starts on the photo menu, and picks a file with the content `buffer`. */
export async function choosePhoto(page, t, buffer = drawPortrait()) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('photos:choose'), exact: true }).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
