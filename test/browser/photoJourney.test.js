import { test } from 'node:test';
import { expect } from 'expect';

import { waitForText } from '../support/browser/actions.js';
import {
  chooseImportFile,
  waitForStep,
} from '../support/browser/importActions.js';
import {
  readFloorArea,
  readLiveTotal,
  tapPlan,
} from '../support/browser/planActions.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import { readPdf } from '../support/documents/readPdf.js';
import { drawHouseImage, toCanvasPoint } from '../support/importFixtures.js';
import { degradeAsPhoto, encodeJpeg } from '../support/planImage.js';

const webApp = await setUpWebApp();

// Rooms of 3.6 x 3.8 m and 2.5 x 3.8 m.
const FLOOR_AREA = 23.18;

const tapButton = (page, name) =>
  page.getByRole('button', { name }).first().tap();

const removeSpaces = text => text.replace(/\s/g, '');

/** Headless Chromium has no share sheet. */
const installShareSheet = page =>
  page.evaluate(() => {
    Object.defineProperty(navigator, 'userActivation', {
      value: { isActive: true },
    });
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      window.sharedBytes = Array.from(new Uint8Array(await file.arrayBuffer()));
    };
  });

const createProject = async page => {
  await tapButton(page, 'Commencer');
  await tapButton(page, 'J’ai déjà un plan');
  await page.getByLabel('Nom du projet').fill('Maison de Thiès');
  await page.getByRole('combobox').selectOption('XOF');
  await tapButton(page, 'Créer le projet');
};

const importPhoto = async page => {
  const image = drawHouseImage({ rotationDeg: 2 });
  await chooseImportFile(page, encodeJpeg(degradeAsPhoto(image)), 'Photo');
  await tapButton(page, 'Continuer');
  await waitForStep(page, 'Régler l’échelle');
  await tapPlan(page, toCanvasPoint(image.toPixel([0, 0])));
  await tapPlan(page, toCanvasPoint(image.toPixel([6.5, 0])));
  await page.getByLabel('Longueur réelle').fill('6,5');
  await tapButton(page, 'Détecter les murs');
  await waitForText(page, 'Ébauche — vérifiez chaque cote.');
  await tapButton(page, 'Continuer');
  await page.getByLabel('Nom (facultatif)').fill('Salon d’été');
  await tapButton(page, 'Tout accepter');
  await tapButton(page, 'Confirmer et ouvrir le plan');
  await waitForStep(page, 'Maison de Thiès');
};

const enterCementPrice = async page => {
  await tapButton(page, 'Devis');
  await page.getByLabel('Prix d’un sac').fill('4 500');
  await tapButton(page, 'Utiliser ce prix');
  await waitForText(page, 'Prochains prix à vérifier');
  await tapButton(page, 'Retour');
};

const sharePdf = async page => {
  await tapButton(page, 'Exporter');
  await tapButton(page, 'Partager le PDF');
  const bytes = await page.waitForFunction(() => window.sharedBytes);
  return readPdf(Uint8Array.from(await bytes.jsonValue()));
};

test('a self-builder imports a photo, prices it in XOF in French and shares the PDF', async () => {
  const page = await webApp.openPage({ locale: 'fr-FR' });
  await installShareSheet(page);

  await createProject(page);
  await importPhoto(page);
  await enterCementPrice(page);
  const floorArea = parseFloat((await readFloorArea(page)).replace(',', '.'));
  const total = removeSpaces(await readLiveTotal(page));
  const { text } = await sharePdf(page);

  expect(floorArea).toBeCloseTo(FLOOR_AREA, 0);
  expect(total).toMatch(/^\d{7}FCFA$/);
  expect(removeSpaces(text)).toContain(total);
  expect(text).toContain('Salon d’été');
  expect(text).toContain('architecte');
});
