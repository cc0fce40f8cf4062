export * from './authenticator';
export * from './commandLine';
export * from './database';
export * from './mail';
export * from './production';
export * from './samples';
export * from './server';
export * from './stored';
