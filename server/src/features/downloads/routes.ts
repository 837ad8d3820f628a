import { createRouter } from '../../platform/http/router';

export const downloadRoutes = createRouter();
