import { createRouter } from '../../platform/http/router';

export const trashRoutes = createRouter();
