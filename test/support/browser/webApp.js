/** Drives the web build in Chromium. */
import { summarizeProject } from '../../../src/domain/editing/summarizeProject.js';
import { TABLES } from '../../../src/services/storage/tables.js';
import { launchChromium } from './chromium.js';
import { startStaticServer } from './staticServer.js';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};
export const DESKTOP = { viewport: { width: 1440, height: 900 } };

const ACTION_TIMEOUT_MS = Number(process.env.ACTION_TIMEOUT_MS ?? 60_000);

const createStoredRow = document => ({
  id: document.id,
  summary: summarizeProject(document),
  saveId: 'seed',
  updatedAt: document.createdAt,
  deleted: false,
  syncState: 'local',
  ownerId: null,
});

/** Writes `projects` to IndexedDB before the app first loads. */
const seedProjects = async (page, projects) => {
  await page.goto('/manifest.json');
  await page.evaluate(
    ({ tables, entries }) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open('lintel', 1);
        request.onupgradeneeded = () => {
          Object.values(tables).forEach(table =>
            request.result.createObjectStore(table),
          );
          for (const { row, document } of JSON.parse(entries)) {
            request.transaction.objectStore(tables.rows).put(row, row.id);
            request.transaction
              .objectStore(tables.documents)
              .put(document, row.id);
          }
        };
        request.onsuccess = () => resolve(request.result.close());
        request.onerror = () => reject(request.error);
      }),
    {
      tables: TABLES,
      entries: JSON.stringify(
        projects.map(document => ({
          document,
          row: createStoredRow(document),
        })),
      ),
    },
  );
};

/** Starts Chromium, and a static server unless `startServer` gives another. */
export const startWebApp = async ({ startServer = startStaticServer } = {}) => {
  const browser = await launchChromium();
  const server = await startServer();
  const pageErrors = [];

  return {
    url: server.url,

    /** Opens `path` in a new browser profile that holds `projects`. */
    openPage: async ({
      path = '/',
      projects = [],
      device = PHONE,
      hasServiceWorker = false,
      ...contextOptions
    } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        locale: 'en-US',
        ...device,
        ...contextOptions,
      });
      context.setDefaultTimeout(ACTION_TIMEOUT_MS);
      context.on('weberror', webError => pageErrors.push(webError.error()));
      if (!hasServiceWorker) {
        await context.addInitScript(
          () => delete Navigator.prototype.serviceWorker,
        );
      }
      const page = await context.newPage();
      if (projects.length > 0) {
        await seedProjects(page, projects);
      }
      await page.goto(path);
      return page;
    },

    /** Closes every profile, and throws the first uncaught error of their pages. */
    closePages: async () => {
      await Promise.all(browser.contexts().map(context => context.close()));
      const [firstError] = pageErrors.splice(0);
      if (firstError) {
        throw firstError;
      }
    },

    close: async () => {
      await browser.close();
      await server.close();
    },
  };
};
