import { createRouter } from '../../platform/http/router';

export const exportRoutes = createRouter();
