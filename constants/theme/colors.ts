export const lightColors = {
  primary: '#D24400',
  onPrimary: '#FFFFFF',
  accent: '#FF6B00',
  onAccent: '#1A1A1A',
  link: '#B93A00',
  tint: '#FFF1E8',
  tintStrong: '#FFDCC4',

  background: '#F6F6F8',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEDF0',
  text: '#1C1C1E',
  secondaryText: '#5F6470',
  border: '#E5E7EB',
  inputBorder: '#C9CCD3',
  skeleton: '#E3E4E9',

  inverseSurface: '#1A1A1A',
  onInverse: '#FFFFFF',
  onInverseSecondary: '#C9CBD1',
  inverseLink: '#FF9A52',
  contrastSurface: '#1A1A1A',
  onContrastSurface: '#FFFFFF',

  success: '#0F7040',
  successTint: '#E3F5EA',
  warning: '#8A5200',
  warningTint: '#FFF1D1',
  error: '#B42318',
  errorTint: '#FDE8E6',
  danger: '#B42318',
  ready: '#12804A',
  live: '#4ADE80',
  star: '#F5A00B',

  headerCircle: '#E25400',
  progressOnPrimary: '#FFD98A',
  overlayLight: 'rgba(255, 255, 255, 0.18)',
  overlayDark: 'rgba(0, 0, 0, 0.2)',
  scrim: 'rgba(12, 12, 14, 0.55)',

  // Scanners need dark modules on a light ground in both themes.
  qrForeground: '#1A1A1A',
  qrBackground: '#FFFFFF',
  cameraBackground: '#000000',

  mapLand: '#EDF0E8',
  mapWater: '#BFDDF2',
  mapPark: '#D3E8C8',
  mapRoad: '#FFFFFF',
  mapLocation: '#0A6CE0',
  mapLocationHalo: 'rgba(10, 108, 224, 0.18)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  link: '#FF9A52',
  tint: '#3A2114',
  tintStrong: '#54301B',

  background: '#111113',
  surface: '#1E1E21',
  surfaceMuted: '#2B2B30',
  text: '#F4F4F5',
  secondaryText: '#A5A8B0',
  border: '#34343A',
  inputBorder: '#4C4C55',
  skeleton: '#303036',

  inverseSurface: '#333338',
  contrastSurface: '#F4F4F5',
  onContrastSurface: '#1A1A1A',

  success: '#5FD394',
  successTint: '#15301F',
  warning: '#F7C35C',
  warningTint: '#372A0E',
  error: '#FF8F85',
  errorTint: '#3D1A17',

  scrim: 'rgba(0, 0, 0, 0.7)',

  mapLand: '#22252A',
  mapWater: '#16283A',
  mapPark: '#1E3126',
  mapRoad: '#383B42',
  mapLocation: '#5AA7FF',
  mapLocationHalo: 'rgba(90, 167, 255, 0.22)',
};

export type GradientName = 'brand' | 'ready' | 'gift' | 'staff' | 'signIn';
export type Gradients = Record<GradientName, readonly [string, string]>;

export const lightGradients: Gradients = {
  brand: ['#B93A00', '#D24400'],
  ready: ['#12804A', '#0B5A34'],
  gift: ['#A3135A', '#E0468F'],
  staff: ['#1A1A1A', '#2D2D2D'],
  signIn: ['#FFF3E4', '#FFD6AA'],
};

export const darkGradients: Gradients = {
  ...lightGradients,
  staff: ['#232327', '#333338'],
  signIn: ['#24170F', '#54301B'],
};
