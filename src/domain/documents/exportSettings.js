/** The remembered choices of the Export screen. */
import { paperSizes } from '../../constants/documentTheme.js';

export const PARTY_KEYS = ['preparedFor', 'preparedBy'];
export const MAX_PARTY_LENGTH = 120;

const isBoolean = value => typeof value === 'boolean';
const isPartyName = value =>
  typeof value === 'string' && value.length <= MAX_PARTY_LENGTH;
const isPaperSize = value => Object.keys(paperSizes).includes(value);

// Exclusions are stored, so that a level or snapshot added later is included.
const SETTINGS = {
  excludedLevelIds: [[], Array.isArray],
  excludedSnapshotIds: [[], Array.isArray],
  hasEstimate: [true, isBoolean],
  hasMaterials: [true, isBoolean],
  hasPrices: [true, isBoolean],
  isMarginFolded: [true, isBoolean],
  paperSize: ['A4', isPaperSize],
  preparedFor: ['', isPartyName],
  preparedBy: ['', isPartyName],
};

/** Returns every setting, with the default in place of a missing or invalid one. */
export const getExportSettings = ({ exportSettings }) =>
  Object.fromEntries(
    Object.entries(SETTINGS).map(([key, [defaultValue, isValid]]) => [
      key,
      isValid(exportSettings[key]) ? exportSettings[key] : defaultValue,
    ]),
  );

/** Returns `{ label, text }` for each of "Prepared for" and "Prepared by" that is filled in. */
export const listParties = (settings, t) =>
  PARTY_KEYS.filter(key => settings[key]).map(key => ({
    label: t(`documents:parties.${key}`),
    text: settings[key],
  }));
