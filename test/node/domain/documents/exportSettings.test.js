import { test } from 'node:test';
import { expect } from 'expect';

import { getExportSettings } from '../../../../src/domain/documents/exportSettings.js';

test('an invalid stored choice gives way to its default', () => {
  const exportSettings = {
    paperSize: 'toString',
    excludedLevelIds: 7,
    preparedBy: {},
    hasPrices: false,
  };
  expect(getExportSettings({ exportSettings })).toMatchObject({
    paperSize: 'A4',
    excludedLevelIds: [],
    preparedBy: '',
    hasPrices: false,
  });
});
