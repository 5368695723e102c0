import { test } from 'node:test';
import { expect } from 'expect';

import { createAppContext } from '../../../src/stores/createAppContext.js';
import { createMemoryServices } from '../../support/memoryServices.js';

test('projects saved at the same time keep their order when another is added', async testContext => {
  testContext.mock.timers.enable({ apis: ['Date'] });
  const { getState } = createAppContext(createMemoryServices()).stores.projects;
  const addProject = name => getState().addProject({ name, currency: 'USD' });
  const listNames = () => getState().rows.map(row => row.summary.name);
  await addProject('First');
  await addProject('Second');
  const originalNames = listNames();

  testContext.mock.timers.tick(1);
  await addProject('Newest');

  expect(listNames()).toEqual(['Newest', ...originalNames]);
});
