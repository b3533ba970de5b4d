export * from './cells';
export * from './columns';
export * from './distinct-values';
export * from './problems';
export * from './read-table';
export * from './tier-order';
