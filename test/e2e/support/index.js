export * from './accessibility';
export * from './app';
export * from './fixtures';
export * from './input';
export * from './pixels';
export * from './screenshots';
