export * from './builders';
export * from './interactions';
export * from './mockApi';
export * from './render';
export * from './testAdapters';
