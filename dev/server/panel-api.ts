import { DEMO_USERS } from '@dev/server/demo/users';
import type { MailCatcher } from '@dev/server/mail-catcher';
import type { StandInModel } from '@dev/server/stand-in-model';
import { Router } from 'express';

/** What the dev panel reads and sets. */
export function panelApi({ inbox }: MailCatcher, model: StandInModel): Router {
  return Router()
    .get('/dev/mail', (_request, response) => response.json(inbox))
    .get('/dev/demo-users', (_request, response) =>
      response.json(Object.values(DEMO_USERS))
    )
    .get('/dev/model', (_request, response) => response.json(model))
    .put('/dev/model', (request, response) => {
      model.timesOut = request.body.timesOut === true;
      response.json(model);
    });
}
