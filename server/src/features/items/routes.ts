import { createRouter } from '../../platform/http/router';

export const itemRoutes = createRouter();
