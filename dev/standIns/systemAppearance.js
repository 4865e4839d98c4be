export const systemAppearance = {
  setColorScheme(appearance) {
    document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  },

  async setBackgroundColor(color) {
    document.body.style.backgroundColor = color;
  },
};
