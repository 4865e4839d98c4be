import { Stack } from '../Stack';

export const importExportScreens = <Stack.Group />;
