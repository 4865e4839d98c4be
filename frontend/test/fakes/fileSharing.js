export function createFakeFileSharing() {
  const sharedWorkbooks = [];
  return {
    sharedWorkbooks,
    async shareWorkbook(workbook) {
      sharedWorkbooks.push(workbook);
    },
    deleteSharedFiles() {
      sharedWorkbooks.length = 0;
    },
  };
}
