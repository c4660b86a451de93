import { exportBlocks, forgetName } from './blocks.js';
import { routes } from './routes.js';

export const blocks = { routes, exportData: exportBlocks, on: { deleted: forgetName } };
