import { createRouter } from '../../platform/http/router';

export const searchRoutes = createRouter();
