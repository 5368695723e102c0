import { readFile } from 'node:fs/promises';

import { palette } from '../../src/constants/theme.js';
import { LANGUAGES } from '../../src/locales/createI18n.js';
import {
  getStaticPagePath,
  STATIC_PAGE_NAMES,
} from '../../src/services/api/protocol.js';

const COLOR_VARIABLES = Object.entries(palette)
  .map(([name, color]) => `--${name}: ${color};`)
  .join(' ');

const readPageFile = path =>
  readFile(new URL(`../pages${path}`, import.meta.url), 'utf8');

/** The privacy and account-deletion pages. */
export const registerStaticPages = async server => {
  const serveText = (path, contentType, text) =>
    server.get(path, (request, reply) =>
      reply.type(`${contentType}; charset=utf-8`).send(text),
    );

  serveText(
    '/pages.css',
    'text/css',
    `:root { ${COLOR_VARIABLES} }\n${await readPageFile('/pages.css')}`,
  );
  for (const language of LANGUAGES) {
    for (const pageName of STATIC_PAGE_NAMES) {
      const path = getStaticPagePath(pageName, language);
      serveText(path, 'text/html', await readPageFile(`${path}.html`));
    }
  }
};
