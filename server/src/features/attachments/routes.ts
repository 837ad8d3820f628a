import { createRouter } from '../../platform/http/router';

export const attachmentRoutes = createRouter();
