import { createRouter } from '../../platform/http/router';

export const memberRoutes = createRouter();
