import { createRouter } from '../../platform/http/router';

export const notificationRoutes = createRouter();
