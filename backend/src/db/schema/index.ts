export * from './audits';
export * from './catalogue';
export * from './chat';
export * from './fieldwork';
export * from './organisation';
