import { createRouter } from '../../platform/http/router';

export const mediaRoutes = createRouter();
