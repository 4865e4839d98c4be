/** The user cancels each picker, unless the test mocks another result. */
export function createFakePhotoPicker() {
  return {
    takePhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    choosePhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }),
  };
}
