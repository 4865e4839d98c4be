import { photoFiles } from './photoFiles';

const BYTES = Uint8Array.of(255, 216, 255);

test('lists a written photo by its id', async () => {
  const uri = await photoFiles.writePhoto('user-1/business-1', 'photo-1', BYTES);

  expect(await photoFiles.listPhotos('user-1/business-1')).toEqual(new Map([['photo-1', uri]]));
});

test('does not list the photos of another directory', async () => {
  await photoFiles.writePhoto('user-2/business-1', 'photo-1', BYTES);

  expect(await photoFiles.listPhotos('user-2/business-2')).toEqual(new Map());
});

test('reads the bytes that it wrote', async () => {
  const uri = await photoFiles.writePhoto('user-3/business-1', 'photo-1', BYTES);

  expect(await photoFiles.readBytes(uri)).toEqual(BYTES);
});

test('does not list a deleted photo', async () => {
  const uri = await photoFiles.writePhoto('user-4/business-1', 'photo-1', BYTES);

  await photoFiles.deleteFile(uri);

  expect(await photoFiles.listPhotos('user-4/business-1')).toEqual(new Map());
});
