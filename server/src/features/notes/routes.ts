import { createRouter } from '../../platform/http/router';

export const noteRoutes = createRouter();
