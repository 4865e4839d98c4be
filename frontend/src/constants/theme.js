export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48, gutter: 16, cardGap: 10 };

export const radii = {
  iconTile: 14,
  input: 16,
  button: 18,
  tile: 20,
  bubble: 20,
  card: 24,
  header: 28,
  sheet: 28,
  tabBar: 28,
  largeHeader: 32,
  pill: 999,
};

export const sizes = { avatar: 44, input: 50, touchTarget: 48, tabBar: 66, tabBarButtonOverhang: 18 };

export const opacities = { pressed: 0.7, disabled: 0.45 };

export const fonts = {
  regular: 'Montserrat_400Regular',
  medium: 'Montserrat_500Medium',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  figure: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 25 },
  title: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 23 },
  section: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  cardTitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: fonts.regular, fontSize: 15 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
};

/** A tone is a pair of palette keys: `<tone>` for content and `<tone>Tint` for the fill behind it. */
export const TONES = ['blue', 'red', 'amber', 'violet', 'teal', 'gray', 'orange'];

const sharedColors = {
  onPrimary: '#FFFFFF',
  danger: '#B91C1C',
  dangerEdge: '#7F1D1D',
  headerTile: 'rgba(0, 0, 0, 0.18)',
  headerProgress: '#FDBA74',
  headerTrack: 'rgba(255, 255, 255, 0.24)',
  headerDecoration: 'rgba(255, 255, 255, 0.08)',
  onSnackbar: '#F5F5F5',
  snackbarAction: '#FDBA74',
  transparent: 'transparent',
};

const lightColors = {
  ...sharedColors,
  primary: '#0F766E',
  primaryEdge: '#0A524D',
  primaryText: '#0F766E',
  primaryTint: '#E5F5EA',
  primaryMuted: '#99CFC7',
  accent: '#F97316',
  onAccent: '#111827',
  accentText: '#C2410C',
  page: '#F5F2EE',
  pageTransparent: 'rgba(245, 242, 238, 0)',
  surface: '#FFFFFF',
  nestedSurface: '#F7F5F2',
  divider: '#E5E7EB',
  inputBorder: '#7C8491',
  text: '#111827',
  textSecondary: '#4B5563',
  placeholder: '#5F6672',
  success: '#166534',
  error: '#B91C1C',
  tabBar: '#0F766E',
  activeTab: 'rgba(0, 0, 0, 0.18)',
  pressed: 'rgba(17, 24, 39, 0.06)',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  skeleton: '#E7E3DD',
  dialog: '#FFFFFF',
  snackbar: '#1F2937',
  logoSun: '#F97316',
  logoSunOnHeader: '#FB923C',
  blue: '#1D4ED8',
  blueTint: '#DBEAFE',
  red: '#B91C1C',
  redTint: '#FEE2E2',
  amber: '#92400E',
  amberTint: '#FEF3C7',
  violet: '#6D28D9',
  violetTint: '#EDE9FE',
  teal: '#0F766E',
  tealTint: '#E5F5EA',
  gray: '#4B5563',
  grayTint: '#F3F4F6',
  orange: '#B43C0B',
  orangeTint: '#FFE8D5',
};

const darkColors = {
  ...sharedColors,
  primary: '#C2410C',
  primaryEdge: '#9A3412',
  primaryText: '#FB923C',
  primaryTint: 'rgba(251, 146, 60, 0.14)',
  primaryMuted: '#6B3419',
  accent: '#0F766E',
  onAccent: '#FFFFFF',
  accentText: '#2DD4BF',
  page: '#0A0A0A',
  pageTransparent: 'rgba(10, 10, 10, 0)',
  surface: '#161616',
  nestedSurface: '#1F1F1F',
  divider: '#2A2A2A',
  inputBorder: '#737373',
  text: '#F5F5F5',
  textSecondary: '#A3A3A3',
  placeholder: '#8C8C8C',
  success: '#84CC16',
  error: '#F87171',
  tabBar: '#1F1F1F',
  activeTab: 'rgba(255, 255, 255, 0.12)',
  pressed: 'rgba(255, 255, 255, 0.08)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  skeleton: '#2A2A2A',
  dialog: '#262626',
  snackbar: '#333333',
  logoSun: '#FB923C',
  logoSunOnHeader: '#FDBA74',
  blue: '#60A5FA',
  blueTint: 'rgba(96, 165, 250, 0.14)',
  red: '#F87171',
  redTint: 'rgba(248, 113, 113, 0.14)',
  amber: '#FB923C',
  amberTint: 'rgba(251, 146, 60, 0.14)',
  violet: '#C084FC',
  violetTint: 'rgba(192, 132, 252, 0.14)',
  teal: '#2DD4BF',
  tealTint: 'rgba(45, 212, 191, 0.14)',
  gray: '#A3A3A3',
  grayTint: 'rgba(163, 163, 163, 0.14)',
  orange: '#FDBA74',
  orangeTint: '#33200F',
};

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0 4px 10px rgba(0, 0, 0, 0.07)',
    cardBottom: '0 7px 8px -3px rgba(0, 0, 0, 0.07)',
    header: '0 6px 14px rgba(15, 118, 110, 0.22)',
    footer: '0 -4px 14px rgba(0, 0, 0, 0.08)',
    floating: '0 6px 14px rgba(0, 0, 0, 0.22)',
  },
};

export const darkTheme = {
  isDark: true,
  colors: darkColors,
  shadows: {
    ...lightTheme.shadows,
    header: '0 6px 14px rgba(194, 65, 12, 0.22)',
    footer: '0 -4px 14px rgba(0, 0, 0, 0.5)',
    floating: '0 6px 14px rgba(0, 0, 0, 0.5)',
  },
};
