import { createRoute } from '@hono/zod-openapi';
import {
  offerAnswerSchema,
  offerResultSchema,
  versionOfferSchema,
} from '../../../../domain/schemas/versionOffers';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import { answerVersionOffer } from './answerVersionOffer';
import { readVersionOffer } from './versionOffers';

export const offerRoutes = createRouter();

offerRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/version-offer',
    summary:
      'Read the new versions that the user has yet to put on their shares',
    responses: describeReply(versionOfferSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    return context.json(await readVersionOffer(services, viewer), 200);
  },
);

offerRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/version-offer/answer',
    summary: 'Put new versions on shares and mail their people, or decline to',
    request: { body: describeBody(offerAnswerSchema) },
    responses: describeReply(offerResultSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const answer = context.req.valid('json');
    return context.json(
      await answerVersionOffer(services, viewer, answer),
      200,
    );
  },
);
