import { createRouter } from '../../platform/http/router';

export const versionRoutes = createRouter();
