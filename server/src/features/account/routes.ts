import { createRouter } from '../../platform/http/router';

export const accountRoutes = createRouter();
