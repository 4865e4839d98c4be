/** Most desktop browsers have no share sheet, so the preview shows the text in a dialog. */
export const textSharing = {
  shareText: async (text) => window.alert(text),
};
