import {
  adoptProject,
  claimLocalProjects,
  releaseProjects,
} from './ownership.js';
import { ACCOUNT_KEY } from './projectRows.js';

const SESSION_KEY = 'session';

/** The device's account, in the database, and its token, in secure storage. */
export const createAccountRepository = ({
  projectRepository,
  secureStorage,
  tabChannel,
  createUuid,
}) => {
  const notifyTabs = () => tabChannel?.publish({ isAccountChanged: true });

  const updateAccount = async callback => {
    await projectRepository.transact(async operations =>
      callback(operations, await operations.getValue(ACCOUNT_KEY)),
    );
    notifyTabs();
  };

  // An unreadable entry, as after an Android restore, only asks for a new sign-in.
  const readSession = () =>
    secureStorage
      .getItem(SESSION_KEY)
      .then(JSON.parse)
      .catch(() => null);

  return {
    /** Calls `listener` when another tab changes the account. */
    subscribe: listener =>
      tabChannel?.subscribe(
        ({ isAccountChanged }) => isAccountChanged && listener(),
      ),

    /** Resolves to `{ account, token }`. An account with a null token needs a new sign-in. */
    loadAccount: async () => {
      const account = await projectRepository.transact(({ getValue }) =>
        getValue(ACCOUNT_KEY),
      );
      if (!account) {
        return { account: null, token: null };
      }
      // The two are not written atomically, so the token carries its own user id.
      const session = await readSession();
      return {
        account,
        token: session?.userId === account.userId ? session.token : null,
      };
    },

    saveSignIn: async ({ email, userId, token }) => {
      await secureStorage.setItem(
        SESSION_KEY,
        JSON.stringify({ userId, token }),
      );
      await updateAccount(async (operations, previousAccount) => {
        // The address has a new id, so its earlier account was deleted from another device.
        if (
          previousAccount?.email === email &&
          previousAccount.userId !== userId
        ) {
          await releaseProjects(operations, previousAccount.userId);
        }
        await operations.setValue(ACCOUNT_KEY, {
          userId,
          email,
          isSyncEnabled: true,
        });
        await claimLocalProjects(operations, userId);
      });
    },

    setSyncEnabled: isSyncEnabled =>
      updateAccount(
        ({ setValue }, account) =>
          account && setValue(ACCOUNT_KEY, { ...account, isSyncEnabled }),
      ),

    /** Removes `token`, unless a newer sign-in has replaced it. */
    removeToken: async token => {
      if ((await readSession())?.token === token) {
        await secureStorage.removeItem(SESSION_KEY);
        notifyTabs();
      }
    },

    /** Signs the device out and keeps its projects. Those of `deletedUserId` become local. */
    removeAccount: async ({ deletedUserId } = {}) => {
      await secureStorage.removeItem(SESSION_KEY);
      await updateAccount(async operations => {
        await operations.removeValue(ACCOUNT_KEY);
        if (deletedUserId) {
          await releaseProjects(operations, deletedUserId);
        }
      });
    },

    adoptProjects: (projectIds, userId) =>
      projectRepository.transact(async operations => {
        for (const projectId of projectIds) {
          await adoptProject(operations, projectId, {
            newId: createUuid(),
            userId,
          });
        }
      }),
  };
};
