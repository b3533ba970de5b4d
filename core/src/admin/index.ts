export * from './endpoints';
export * from './imports';
export * from './inputs';
export * from './records';
