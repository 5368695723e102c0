import {
  authenticateToken,
  deleteAccount,
} from '../../../server/auth/sessions.js';
import { requestCode, verifyCode } from '../../../server/auth/signIn.js';
import { HttpError } from '../../../server/httpError.js';
import { readMedia, saveMedia } from '../../../server/sync/media.js';
import { syncProjects } from '../../../server/sync/syncProjects.js';
import { ApiError } from '../../../src/services/api/apiError.js';

const throwAsApiError = error => {
  throw error instanceof HttpError
    ? new ApiError({ status: error.statusCode, data: error.body })
    : error;
};

/** The app's `backend` service over the server's own logic, without HTTP, which Jest's native preset lacks. */
export const createInProcessBackend = context => {
  const withSession = handler => (token, argument) =>
    authenticateToken(context, token)
      .then(session => handler(session, argument))
      .catch(throwAsApiError);

  return {
    serverUrl: 'https://lintel.test',
    requestCode: body => requestCode(context, body).catch(throwAsApiError),
    verifyCode: body => verifyCode(context, body).catch(throwAsApiError),
    signOut: withSession(({ tokenHash }) =>
      context.store.deleteSession(tokenHash),
    ),
    deleteAccount: withSession(session => deleteAccount(context, session)),
    sync: withSession(({ userId }, body) =>
      syncProjects(context, userId, body),
    ),
    uploadMedia: withSession(({ userId }, bytes) =>
      saveMedia(context, userId, Buffer.from(bytes)),
    ),
    downloadMedia: withSession(({ userId }, mediaId) =>
      readMedia(context, userId, mediaId),
    ),
  };
};
