import { createI18n } from '../locales/createI18n.js';
import { collectGarbage } from '../services/storage/collectGarbage.js';
import { createMediaRepository } from '../services/storage/mediaRepository.js';
import { migrateStoredRows } from '../services/storage/migrateRows.js';
import { createProjectRepository } from '../services/storage/projectRepository.js';
import { createValueRepository } from '../services/storage/valueRepository.js';
import { createAccountStore } from './accountStore.js';
import { createOpenProjectStore } from './openProjectStore.js';
import { createProjectsStore } from './projectsStore.js';
import { createSettingsStore } from './settingsStore.js';
import { createToastStore } from './toastStore.js';

// Migration and garbage collection read every row, so they wait until the launch is over.
const MAINTENANCE_DELAY_MS = 5000;

/** Builds the repositories and stores from the services that an entry point hands in. */
export const createAppContext = platformServices => {
  const services = {
    ...platformServices,
    projectRepository: createProjectRepository(platformServices),
    mediaRepository: createMediaRepository(platformServices),
    valueRepository: createValueRepository(platformServices),
  };
  const stores = {
    account: createAccountStore(services),
    openProject: createOpenProjectStore(services),
    projects: createProjectsStore(services),
    settings: createSettingsStore(services),
    toast: createToastStore(),
  };

  const i18n = createI18n(stores.settings.getState().language);
  stores.settings.subscribe(({ language }) => {
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  });

  let maintenanceTimer;

  /** Resolves when the first screen can render. The projects list reports a storage failure. */
  const start = async () => {
    await Promise.allSettled([
      stores.settings.getState().loadSettings(),
      stores.projects.getState().loadRows(),
    ]);
    Promise.allSettled([stores.account.getState().start()]);
    maintenanceTimer = setTimeout(
      () =>
        Promise.allSettled([
          migrateStoredRows(services.projectRepository),
          collectGarbage(services),
        ]),
      MAINTENANCE_DELAY_MS,
    );
  };

  const stop = () => {
    clearTimeout(maintenanceTimer);
    return stores.account.getState().stop();
  };

  return { services, stores, i18n, start, stop };
};
