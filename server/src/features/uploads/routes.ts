import { createRouter } from '../../platform/http/router';

export const uploadRoutes = createRouter();
