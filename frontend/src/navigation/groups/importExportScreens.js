import AddressBookImportScreen from '../../screens/importExport/AddressBookImportScreen';
import ImportExportScreen from '../../screens/importExport/ImportExportScreen';
import { Stack } from '../Stack';

// These screens load on first use, which keeps the spreadsheet libraries out of the app's start-up.
const loadFileImportScreen = () => require('../../screens/importExport/FileImportScreen').default;
const loadExportScreen = () => require('../../screens/importExport/ExportScreen').default;

export const importExportScreens = (
  <Stack.Group>
    <Stack.Screen name="ImportExport" component={ImportExportScreen} />
    <Stack.Screen name="AddressBookImport" component={AddressBookImportScreen} />
    <Stack.Screen name="FileImport" getComponent={loadFileImportScreen} />
    <Stack.Screen name="Export" getComponent={loadExportScreen} />
  </Stack.Group>
);
