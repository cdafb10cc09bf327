export { avatarPalette, teamTones, tones } from './colors';
export * from './metrics';
export * from './MotionProvider';
export * from './sportIcons';
export * from './ThemeProvider';
export * from './typography';
