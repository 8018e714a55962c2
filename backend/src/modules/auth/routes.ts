import { authApi } from '@club/core/contract/auth';
import { signedInOrLeaving } from '../../http/access';
import { publicRoute, route, type Module } from '../../http/route';
import { forgetExpiredJob, sendLink, verify } from './service';
import { revokeTokens } from './tokens';

export const authModule: Module = {
  routes: [
    publicRoute(authApi.options, async (_input, { settings }) => ({
      demo: settings.demo,
      mailIsPrinted: !settings.smtpUrl,
    })),
    publicRoute(authApi.link, async ({ body, request }, services) => {
      await sendLink(services, body.email, request.ip);
      return { sent: true as const };
    }),
    publicRoute(authApi.verify, ({ body }, services) => verify(services, body)),
    route(authApi.signOut, signedInOrLeaving, ({ caller, body }, { db }) =>
      revokeTokens(db, caller.id, body.everywhere ? undefined : caller.tokenId),
    ),
  ],
  jobs: [forgetExpiredJob],
};
