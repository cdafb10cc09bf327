import { Router } from 'express';
import { handleRequest, handleWrite } from '../../http/handlers.js';
import { deleteUser, getUser, updateUser } from './accountService.js';

export const accountRouter = Router();

accountRouter.get(
  '/me',
  handleRequest(({ user }) => ({ user })),
);

accountRouter.patch(
  '/me',
  handleWrite(
    (context, { body }) => updateUser(context, body),
    async (context) => ({ user: await getUser(context) }),
  ),
);

accountRouter.delete('/me', handleWrite(deleteUser));
