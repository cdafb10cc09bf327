import { Router } from 'express';
import { runInTransaction } from '../../context.js';
import { handleRequest, handleWrite } from '../../http/handlers.js';
import { getMemberDues, loadHomeDues } from './duesService.js';
import { createPayLink, revokePayLink } from './payLinks.js';
import { requestPayments } from './paymentNotifications.js';
import {
  readPaymentResult,
  recordPayments,
  reviewPayments,
  settleDifference,
} from './paymentsService.js';

const readBodyGames = (context, { body }) => readPaymentResult(context, body.payments);
const readPathGame = (context, { params }) => readPaymentResult(context, [params]);

export const paymentsRouter = Router();

paymentsRouter.get('/dues', handleRequest(loadHomeDues));

paymentsRouter.get(
  '/groups/:groupId/dues/:membershipId',
  handleRequest((context, { params }) => getMemberDues(context, params)),
);

paymentsRouter.post(
  '/payments',
  handleWrite((context, { body }) => recordPayments(context, body), readBodyGames),
);

paymentsRouter.patch(
  '/payments',
  handleWrite((context, { body }) => reviewPayments(context, body), readBodyGames),
);

paymentsRouter.post(
  '/games/:gameId/settlements',
  handleWrite(
    (context, { params, body }) => settleDifference(context, params.gameId, body.settlements),
    readPathGame,
  ),
);

paymentsRouter.post(
  '/games/:gameId/payment-requests',
  handleWrite(
    (context, { params, body }) => requestPayments(context, params.gameId, body.membershipIds),
    readPathGame,
  ),
);

paymentsRouter.put(
  '/games/:gameId/pay-links/:membershipId',
  handleRequest((requestContext, request) =>
    runInTransaction(requestContext, async (context) => ({
      url: await createPayLink(context, request.params),
      ...(await readPathGame(context, request)),
    })),
  ),
);

paymentsRouter.delete(
  '/games/:gameId/pay-links/:membershipId',
  handleWrite((context, { params }) => revokePayLink(context, params), readPathGame),
);
