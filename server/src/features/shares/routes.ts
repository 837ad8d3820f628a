import { createRouter } from '../../platform/http/router';

export const shareRoutes = createRouter();
