export * from './ThemeProvider';
export * from './themes';
export * from './tokens';
export * from './useIsTextLarge';
export * from './wordFit';
