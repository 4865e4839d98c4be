/** Downloads the file in place of opening the phone's share sheet. */
export const fileSharing = {
  async shareWorkbook({ fileName, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes]));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  // A download leaves no copy in the app.
  deleteSharedFiles() {},
};
