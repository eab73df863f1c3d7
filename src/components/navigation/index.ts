export * from './MainTabBar';
export * from './NavigationHeader';
export * from './TabHeader';
export * from './useGoBack';
