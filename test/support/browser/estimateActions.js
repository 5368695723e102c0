/** Steps on the estimate screens. */
import { pressButton, pressControl } from './actions.js';

const startsWith = text =>
  new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);

export const fillField = (page, label, text) =>
  page.getByRole('textbox', { name: label, exact: true }).fill(String(text));

export const selectOption = (page, name, label) =>
  page.getByRole('combobox', { name, exact: true }).selectOption({ label });

/** Presses a sheet's button, and waits for the sheet to close. */
export const submitSheet = async (page, label = 'Save') => {
  await pressButton(page, label);
  await page.getByRole('dialog').first().waitFor({ state: 'detached' });
};

/** Finds a line, a lot, a price or any other pressable row by the start of its text. */
export const findRow = (scope, text) =>
  scope.getByRole('button', { name: startsWith(text) }).first();

export const readRow = async (scope, text) =>
  (await findRow(scope, text).innerText()).replace(/\s+/g, ' ');

export const findLot = (page, name) =>
  page.getByRole('region', { name, exact: true });

export const toggleLot = (page, name) =>
  pressControl(findRow(findLot(page, name), name));

export const findLines = scope =>
  scope.getByRole('button').filter({ hasText: '×' });

/** Waits for the last line, since long lists render in steps. */
export const openAllLots = async page => {
  await pressButton(page, 'Open all');
  const heading = await page
    .getByText(/^\d+ lines$/)
    .first()
    .innerText();
  await findLines(page)
    .nth(parseInt(heading, 10) - 1)
    .waitFor();
};

/** Reads a row of figures, such as "Grand total" or a lot in the legend, without its label. */
export const readFigures = async (page, label) => {
  const row = page.getByRole('group', { name: startsWith(`${label},`) });
  return (await row.getAttribute('aria-label')).slice(label.length + 2);
};

/** `fields` maps the label of each text field to what is typed in it. */
export const editLineInApp = async (page, description, fields) => {
  await findRow(page, description).click();
  for (const [label, text] of Object.entries(fields)) {
    await fillField(page, label, text);
  }
  await submitSheet(page);
};

export const addLineInApp = async (page, { lot, description, unitPrice }) => {
  await pressButton(page, 'Add a line');
  await fillField(page, 'Description', description);
  await fillField(page, 'Unit price', unitPrice);
  await selectOption(page, 'Lot', lot);
  await submitSheet(page, 'Add');
};

/** Answers the question with which the estimate of a new project opens. */
export const giveCementPrice = async (page, price) => {
  await fillField(page, 'Price of one bag', price);
  await pressButton(page, 'Use this price');
  await page.getByText('Prices to check next').waitFor();
};

export const addQuickRoomInApp = async (page, { type, area, finishLevel }) => {
  await pressButton(page, 'Add a room');
  for (const name of [type, finishLevel].filter(Boolean)) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
  if (area) {
    await fillField(page, 'Area', area);
  }
  await submitSheet(page, 'Add');
};
