export * from './fixtures';
export * from './server';
export * from './shelves';
