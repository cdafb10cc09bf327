import { parseEmail, parseInviteCode } from '@toli/domain';
import { Router } from 'express';
import { DAY_MS, HOUR_MS } from '../../clock.js';
import { runInTransaction } from '../../context.js';
import { handleRequest, handleWrite } from '../../http/handlers.js';
import { limitRate } from '../../http/rateLimit.js';
import { parseField } from '../../parseField.js';
import { sendInvite } from './emailInvites.js';
import { joinGroup, previewInvite } from './invitesService.js';

const getUserId = (request) => request.user.id;
const getEmail = (request) => parseField(request.body, 'email', parseEmail);
const getInviteCode = (request) => parseField(request.body, 'inviteCode', parseInviteCode);

// Previews and joins share one counter, because either confirms a guessed code.
const limitCodeAttempts = limitRate({
  name: 'invite_code',
  maxCount: 60,
  windowMs: HOUR_MS,
  getKey: getUserId,
});

export const invitesRouter = Router();

invitesRouter.post(
  '/groups/:groupId/invites',
  limitRate({ name: 'invite_sender', maxCount: 150, windowMs: DAY_MS, getKey: getUserId }),
  limitRate({
    name: 'invite_recipient',
    maxCount: 5,
    windowMs: DAY_MS,
    getKey: (request) => `${getUserId(request)}:${getEmail(request)}`,
  }),
  handleWrite((context, request) => sendInvite(context, request.params.groupId, getEmail(request))),
);

invitesRouter.post(
  '/invites/preview',
  limitCodeAttempts,
  handleRequest((context, request) => previewInvite(context, getInviteCode(request))),
);

invitesRouter.post(
  '/invites/join',
  limitCodeAttempts,
  handleRequest(async (requestContext, request) => ({
    group: await runInTransaction(requestContext, (context) =>
      joinGroup(context, getInviteCode(request), request.body.guestId),
    ),
  })),
);
