import path from 'node:path';

export const DEV_DIRECTORY = path.resolve(__dirname, '..');
export const BACKEND_DIRECTORY = path.resolve(DEV_DIRECTORY, '../backend');
export const FRONTEND_DIRECTORY = path.resolve(DEV_DIRECTORY, '../frontend');
export const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'output');
