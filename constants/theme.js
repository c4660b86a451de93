export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, gutter: 16, xl: 24, xxl: 32 };
export const radius = { sm: 10, md: 16, lg: 22, xl: 28, slab: 30, pill: 999 };
export const size = { touch: 44, floating: 56, tabBar: 68, column: 640 };

export const type = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6 },
  tabTitle: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.5 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.3 },
  name: { fontSize: 17, lineHeight: 22, fontWeight: '800', letterSpacing: -0.3 },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '800' },
  label: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  reading: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0.2 },
  tag: { fontSize: 11, lineHeight: 15, fontWeight: '800', letterSpacing: 0.6, textTransform: 'uppercase' },
};

// The same by day and by night. `accent` is a fill: text on it is `onAccent`, and accent-coloured text is `accentText`.
const fixed = {
  accent: '#00C2CB',
  onAccent: '#0E1116',
  gold: '#FFB800',
  clear: 'transparent',
  backdrop: 'rgba(0,0,0,0.5)',
  stage: '#000000',
  onPhoto: '#FFFFFF',
  onPhotoMuted: 'rgba(255,255,255,0.85)',
  onPhotoFaint: 'rgba(255,255,255,0.35)',
  photoButton: 'rgba(0,0,0,0.58)',
  switchThumb: '#FFFFFF',
};

const fixedGradients = {
  signature: ['#00C2CB', '#5BD4D9'],
  scrim: ['rgba(0,0,0,0)', 'rgba(0,0,0,0.55)', 'rgba(0,0,0,0.92)'],
  topScrim: ['rgba(0,0,0,0.55)', 'rgba(0,0,0,0)'],
};

export const lightTheme = {
  dark: false,
  colors: {
    ...fixed,
    page: '#EEF1F4',
    card: '#FFFFFF',
    well: '#F1F4F6',
    toast: '#1C2027',
    frost: 'rgba(255,255,255,0.86)',
    text: '#0E1116',
    muted: '#3D4552',
    faint: '#5B6573',
    border: 'rgba(14,17,22,0.12)',
    borderStrong: '#8A93A0',
    accentText: '#00727C',
    accentTint: '#DDF7F8',
    danger: '#B3261E',
    dangerTint: '#FDECEA',
    onDanger: '#FFFFFF',
    warning: '#7A4B00',
    warningTint: '#FFF3D6',
    success: '#1B6B33',
    successTint: '#E1F5E6',
    skyLight: '#FFF6DA',
    skyHalo: 'rgba(255,242,206,0.14)',
  },
  gradients: {
    ...fixedGradients,
    sky: ['#4C97D9', '#7DBBE8', '#B7DCEF', '#F3E3C4'],
    cloud: ['rgba(255,255,255,0)', 'rgba(255,255,255,0.5)', 'rgba(255,255,255,0)'],
    noPhoto: ['#A8D8FF', '#87CEEB'],
    intoPage: ['rgba(238,241,244,0)', 'rgba(238,241,244,0.55)', '#EEF1F4'],
  },
  shadows: {
    card: { boxShadow: '0 4px 16px rgba(14,17,22,0.10)' },
    floating: { boxShadow: '0 10px 24px rgba(14,17,22,0.2)' },
    glow: { boxShadow: '0 6px 14px rgba(0,194,203,0.35)' },
    sun: { boxShadow: '0 0 32px 8px rgba(255,213,138,0.55)' },
  },
};

export const darkTheme = {
  dark: true,
  colors: {
    ...fixed,
    page: '#07090D',
    card: '#14181F',
    well: '#20252E',
    toast: '#333A46',
    frost: 'rgba(20,24,31,0.86)',
    text: '#FFFFFF',
    muted: '#C3C8D0',
    faint: '#9AA2AE',
    border: 'rgba(255,255,255,0.10)',
    borderStrong: '#69727F',
    accentText: '#2FD3DB',
    accentTint: '#0B3438',
    danger: '#FF8A80',
    dangerTint: '#3A1715',
    onDanger: '#0E1116',
    warning: '#FFCF70',
    warningTint: '#382A0C',
    success: '#7EDC98',
    successTint: '#12301B',
    skyLight: '#FFFFFF',
    skyHalo: 'rgba(255,255,255,0.04)',
  },
  gradients: {
    ...fixedGradients,
    sky: ['#12204A', '#0B1026', '#121B2D', '#1B2735'],
    cloud: ['rgba(255,255,255,0)', 'rgba(255,255,255,0.06)', 'rgba(255,255,255,0)'],
    noPhoto: ['#16324A', '#0A1424'],
    intoPage: ['rgba(7,9,13,0)', 'rgba(7,9,13,0.55)', '#07090D'],
  },
  shadows: {
    card: { boxShadow: '0 0 0 1px rgba(255,255,255,0.08)' },
    floating: { boxShadow: '0 0 0 1px rgba(255,255,255,0.1), 0 12px 24px rgba(0,0,0,0.6)' },
    glow: { boxShadow: '0 6px 14px rgba(0,194,203,0.25)' },
    sun: {},
  },
};
