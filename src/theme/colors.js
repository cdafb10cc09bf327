const sharedColors = {
  primary: '#FFCC00',
  onPrimary: '#000000',
  black: '#000000',
  white: '#FFFFFF',
  transparent: 'transparent',
  // Grey darkens a bright key and lightens a dark one.
  keyEdge: 'rgba(90, 90, 90, 0.35)',
  deliveryRuns: '#72BBFF',
  deliveryFour: '#4CC064',
  deliverySix: '#FFCC00',
  deliveryExtra: '#FF9A2E',
  deliveryWicket: '#D92D20',
  field: '#0F2B1B',
  fieldStripe: '#153622',
  fieldHighlight: '#1F5C36',
  pitch: '#D9C48F',
  onAvatar: '#111111',
};

export const darkColors = {
  ...sharedColors,
  background: '#000000',
  surface: '#151515',
  surfaceMuted: '#242424',
  border: '#2C2C2C',
  borderStrong: '#70757C',
  primarySubtle: '#2A2305',
  inverse: '#FFFFFF',
  onInverse: '#000000',
  textDefault: '#FFFFFF',
  textSubtle: '#A6ADB6',
  accentText: '#FFCC00',
  success: '#3DDC84',
  successSubtle: '#0F2B1B',
  warning: '#FFA53D',
  warningSubtle: '#33200A',
  danger: '#FF7469',
  dangerSubtle: '#381513',
  info: '#72BBFF',
  infoSubtle: '#10263B',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const lightColors = {
  ...sharedColors,
  background: '#F5F6F8',
  surface: '#FFFFFF',
  surfaceMuted: '#EAECEF',
  border: '#DFE2E6',
  borderStrong: '#868C95',
  primarySubtle: '#FFF5CC',
  inverse: '#111111',
  onInverse: '#FFFFFF',
  textDefault: '#111111',
  textSubtle: '#565C65',
  // Yellow text on a light surface is below the 4.5:1 contrast minimum.
  accentText: '#111111',
  success: '#0A6E37',
  successSubtle: '#DFF5E7',
  warning: '#944600',
  warningSubtle: '#FFEDD6',
  danger: '#BB2015',
  dangerSubtle: '#FDE7E5',
  info: '#0B5CB0',
  infoSubtle: '#E1EFFD',
  scrim: 'rgba(0, 0, 0, 0.36)',
};

export const avatarPalette = ['#F3D9A4', '#C5DDF5', '#C9E7CF', '#F4CDC4', '#DCD3F2'];

/** The colour tokens of each `tone`, the prop of Badge, IconTile and Banner. */
export const tones = {
  neutral: { fill: 'surfaceMuted', content: 'textSubtle' },
  primary: { fill: 'primarySubtle', content: 'accentText' },
  success: { fill: 'successSubtle', content: 'success' },
  warning: { fill: 'warningSubtle', content: 'warning' },
  danger: { fill: 'dangerSubtle', content: 'danger' },
  info: { fill: 'infoSubtle', content: 'info' },
};

export const teamTones = {
  A: { fill: 'primary', content: 'onPrimary' },
  B: { fill: 'inverse', content: 'onInverse' },
};
