export * from './api';
export * from './app';
export * from './browser';
export * from './fieldwork';
export * from './settings';
