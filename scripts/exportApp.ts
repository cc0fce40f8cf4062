import { exportApp } from './expo';

await exportApp(process.argv.slice(2));
