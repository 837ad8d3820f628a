import { createRouter } from '../../platform/http/router';

export const appLinkRoutes = createRouter();
