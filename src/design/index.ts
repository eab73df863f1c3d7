export * from './fonts';
export * from './haptics';
export * from './theme';
export * from './toast';
export * from './tokens';
export * from './typography';
export * from './useIsLargeText';
export * from './useIsNarrowScreen';
