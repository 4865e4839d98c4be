function toPickedFile(file) {
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    deleteCopy: () => {},
  };
}

/** Opens the browser's file dialog in place of the phone's document picker. */
export const filePicker = {
  pickSpreadsheet() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.csv,.tsv,.txt,.xlsx';
      input.addEventListener('change', () => resolve(toPickedFile(input.files[0])));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    });
  },
};
