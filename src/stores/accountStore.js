import { createStore } from 'zustand/vanilla';

import { normalizeEmail } from '../services/api/protocol.js';
import { createAccountRepository } from '../services/sync/accountRepository.js';
import {
  INITIAL_SYNC_STATUS,
  startSyncSession,
} from '../services/sync/syncSession.js';
import { Refusal } from '../utils/refusal.js';

const RESEND_DELAY_MS = 30_000;

export const listInvalidProjects = sync =>
  sync.problems.filter(({ reason }) => reason === 'invalid');

const parseEmail = input => {
  const email = normalizeEmail(input);
  if (!email) {
    throw new Refusal('account:errors.invalidEmail');
  }
  return email;
};

/**
 * The account and the state of its sync. `status` is 'loading', 'signedOut',
 * 'signedIn' or 'expired'. `signIn` is `{ email, resendAt?, lockedUntil? }`
 * while a code is awaited. The token is never in the state.
 */
export const createAccountStore = services =>
  createStore((set, get) => {
    const { backend } = services;
    const accountRepository = createAccountRepository(services);
    let syncSession = null;
    let isStarted = false;
    let loadCount = 0;

    const stopSyncSession = () => {
      syncSession?.stop();
      syncSession = null;
    };

    const expireToken = async token => {
      stopSyncSession();
      set({ status: 'expired', sync: INITIAL_SYNC_STATUS });
      // If this fails, the token gets another 401 at the next start.
      await accountRepository.removeToken(token).catch(() => {});
    };

    const restartSyncSession = (account, token) => {
      stopSyncSession();
      set({ sync: INITIAL_SYNC_STATUS });
      if (token && backend.serverUrl) {
        syncSession = startSyncSession({
          ...account,
          services,
          token,
          onStatus: changes =>
            changes.error?.status === 401
              ? expireToken(token)
              : set({ sync: { ...get().sync, ...changes } }),
        });
      }
    };

    /** Makes the state follow storage, which this tab or another has changed. */
    const loadAccount = async () => {
      loadCount += 1;
      const loadNumber = loadCount;
      const { account, token } = await accountRepository.loadAccount();
      if (!isStarted || loadNumber !== loadCount) {
        return;
      }
      if (
        token !== syncSession?.token ||
        account.isSyncEnabled !== syncSession.isSyncEnabled
      ) {
        restartSyncSession(account, token);
      }
      if (token) {
        set({ account, status: 'signedIn', signIn: null });
      } else {
        set({ account, status: account ? 'expired' : 'signedOut' });
      }
    };

    /** Turns a lockout into state, and rethrows any other error. */
    const recordLockout = (error, email) => {
      if (error.code !== 'locked') {
        throw error;
      }
      set({ signIn: { email, lockedUntil: Date.now() + error.retryAfterMs } });
    };

    accountRepository.subscribe(loadAccount);

    return {
      status: 'loading',
      account: null,
      signIn: null,
      sync: INITIAL_SYNC_STATUS,

      start: async () => {
        isStarted = true;
        // The projects list reports unreadable storage.
        await loadAccount().catch(() => set({ status: 'signedOut' }));
      },

      stop: () => {
        isStarted = false;
        stopSyncSession();
      },

      /** Resolves to false when the address is locked and no code was sent. */
      requestCode: async (emailInput, language) => {
        const email = parseEmail(emailInput);
        try {
          await backend.requestCode({ email, language });
          set({ signIn: { email, resendAt: Date.now() + RESEND_DELAY_MS } });
          return true;
        } catch (error) {
          recordLockout(error, email);
          return false;
        }
      },

      /** Asks for a code that was sent earlier: the system may end the app while the user reads the mail. */
      resumeSignIn: emailInput =>
        set({ signIn: { email: parseEmail(emailInput) } }),

      cancelSignIn: () => set({ signIn: null }),

      verifyCode: async code => {
        const { email } = get().signIn;
        try {
          const { token, userId } = await backend.verifyCode({ email, code });
          await accountRepository.saveSignIn({ email, token, userId });
          await loadAccount();
          services.requestPersistentStorage?.();
        } catch (error) {
          recordLockout(error, email);
        }
      },

      setSyncEnabled: async isSyncEnabled => {
        await accountRepository.setSyncEnabled(isSyncEnabled);
        await loadAccount();
      },

      syncNow: async () => syncSession?.syncNow(),

      adoptProjects: async projectIds => {
        await accountRepository.adoptProjects(projectIds, get().account.userId);
        await get().syncNow();
      },

      signOut: async () => {
        const token = syncSession?.token;
        await accountRepository.removeAccount();
        await loadAccount();
        if (token) {
          // Signing out works offline. The server then expires the unused token by itself.
          backend.signOut(token).catch(() => {});
        }
      },

      /**
       * Deletes nothing until what only the server has is stored on the device.
       * Resolves to false when `signal` was aborted before then.
       */
      deleteAccount: async signal => {
        const { token, userId, downloadAll } = syncSession;
        const knownInvalidCount = listInvalidProjects(get().sync).length;
        try {
          await downloadAll();
          if (listInvalidProjects(get().sync).length > knownInvalidCount) {
            throw new Refusal('account:delete.unreadable');
          }
          if (signal?.aborted) {
            return false;
          }
          await backend.deleteAccount(token);
        } catch (error) {
          if (error.status === 401) {
            await expireToken(token);
          }
          throw error;
        }
        await accountRepository.removeAccount({ deletedUserId: userId });
        await loadAccount();
        return true;
      },
    };
  });
