import account from './account.js';
import catalog from './catalog.js';
import checks from './checks.js';
import common from './common.js';
import currencies from './currencies.js';
import documents from './documents.js';
import drawing from './drawing.js';
import estimate from './estimate.js';
import plan from './plan.js';
import planImport from './planImport.js';
import projects from './projects.js';
import settings from './settings.js';
import templates from './templates.js';
import viewer from './viewer.js';

export default {
  account,
  catalog,
  checks,
  common,
  currencies,
  documents,
  drawing,
  estimate,
  plan,
  planImport,
  projects,
  settings,
  templates,
  viewer,
};
