import { createRouter } from '../../platform/http/router';

export const fieldRoutes = createRouter();
