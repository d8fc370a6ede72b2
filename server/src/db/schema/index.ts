export * from './accounts';
export * from './applications';
export * from './appointments';
export * from './loans';
export * from './operations';
export * from './terms';
