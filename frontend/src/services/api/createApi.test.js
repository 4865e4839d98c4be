import axios, { AxiosError } from 'axios';

import { createApi } from './createApi';

function downloadPhoto(adapter) {
  jest.replaceProperty(axios.defaults, 'adapter', [adapter]);
  return createApi('https://api.example.com').downloadPhoto('token', 'photo-1');
}

test('downloadPhoto resolves to the bytes of the image', async () => {
  const response = {
    status: 200,
    headers: { 'content-type': 'image/jpeg' },
    data: Uint8Array.of(255, 216).buffer,
  };

  await expect(downloadPhoto(async () => response)).resolves.toEqual(Uint8Array.of(255, 216));
});

test('downloadPhoto throws the code of an error response', async () => {
  const data = new TextEncoder().encode('{"code":"not_found"}').buffer;
  const response = { status: 404, headers: { 'content-type': 'application/json; charset=utf-8' }, data };
  const adapter = (config) =>
    Promise.reject(new AxiosError('failed', AxiosError.ERR_BAD_REQUEST, config, {}, response));

  await expect(downloadPhoto(adapter)).rejects.toMatchObject({ code: 'not_found' });
});
