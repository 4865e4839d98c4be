import { randomUUID } from 'node:crypto';

import { PNG } from 'pngjs';

import { PRODUCTS } from './products';

const IMAGE_SIZE_PX = 240;
const CHANNEL_COUNT = 4;
const WHITE = [255, 255, 255];

/** The container of each product that has a photo: its size in pixels and its RGB color. */
const CONTAINERS = [
  { product: PRODUCTS.shake, width: 116, height: 132, lidWidth: 108, color: [217, 146, 48] },
  { product: PRODUCTS.aloe, width: 72, height: 150, lidWidth: 34, color: [47, 143, 91] },
  { product: PRODUCTS.collagen, width: 124, height: 100, lidWidth: 124, color: [204, 88, 128] },
  { product: PRODUCTS.omega, width: 92, height: 120, lidWidth: 62, color: [52, 112, 196] },
  { product: PRODUCTS.tea, width: 104, height: 108, lidWidth: 110, color: [150, 86, 60] },
];

function mixColors(baseColor, color, ratio) {
  return color.map((value, channel) => Math.round(baseColor[channel] + (value - baseColor[channel]) * ratio));
}

/** Draws a horizontally centered rounded rectangle, antialiased by each pixel's distance from its edge. */
function drawRectangle(image, { top, width, height, radius, color }) {
  for (let y = top; y < top + height; y += 1) {
    for (let x = 0; x < IMAGE_SIZE_PX; x += 1) {
      const cornerX = Math.max(Math.abs(x + 0.5 - IMAGE_SIZE_PX / 2) - width / 2 + radius, 0);
      const cornerY = Math.max(Math.abs(y + 0.5 - top - height / 2) - height / 2 + radius, 0);
      const coverage = Math.min(radius + 0.5 - Math.hypot(cornerX, cornerY), 1);
      if (coverage > 0) {
        const pixel = image.data.subarray((y * IMAGE_SIZE_PX + x) * CHANNEL_COUNT);
        pixel.set(mixColors(pixel, color, coverage));
      }
    }
  }
}

function drawContainer({ width, height, lidWidth, color }) {
  const image = new PNG({ width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX });
  image.data.fill(Buffer.from([...mixColors(WHITE, color, 0.25), 255]));

  const bodyTop = (IMAGE_SIZE_PX - height) / 2 + 10;
  const labelTop = bodyTop + height / 2 - 26;
  const shapes = {
    shadow: {
      top: bodyTop + height - 6,
      width: width + 36,
      height: 14,
      radius: 7,
      color: mixColors(WHITE, color, 0.42),
    },
    lid: { top: bodyTop - 24, width: lidWidth, height: 26, radius: 7, color },
    body: { top: bodyTop, width, height, radius: 18, color: WHITE },
    label: { top: labelTop, width, height: 58, radius: 1, color },
    logo: { top: labelTop + 10, width: 22, height: 22, radius: 11, color: WHITE },
    title: { top: labelTop + 40, width: width / 2, height: 6, radius: 3, color: WHITE },
  };
  Object.values(shapes).forEach((shape) => drawRectangle(image, shape));
  return PNG.sync.write(image);
}

export const PRODUCT_PHOTOS = CONTAINERS.map((container) => ({
  id: randomUUID(),
  productId: container.product.id,
  pngBytes: drawContainer(container),
}));
