export * from './measures';
export * from './theme';
