export * from './focus';
export * from './habits';
export * from './settings';
export * from './tasks';
export * from './workspaces';
