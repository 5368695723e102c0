/** Steps that several browser tests share. */

// Screens under the top one stay in the page, hidden.
export const findText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first();

export const waitForText = (page, text) => findText(page, text).waitFor();

/** A tap is answered first, and its slow work follows the next paint. */
export const waitUntilIdle = page =>
  page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(resolve => setTimeout(resolve));
    // The pause between two time slices of a job is shorter than this.
    const MIN_IDLE_MS = 8;
    const TIMEOUT_MS = 2000;
    const endTime = performance.now() + TIMEOUT_MS;
    let deadline;
    do {
      deadline = await new Promise(resolve =>
        requestIdleCallback(resolve, { timeout: TIMEOUT_MS }),
      );
    } while (
      deadline.timeRemaining() < MIN_IDLE_MS &&
      performance.now() < endTime
    );
  });

export const pressControl = async locator => {
  await locator.click();
  await waitUntilIdle(locator.page());
};

export const pressButton = (page, name) =>
  pressControl(page.getByRole('button', { name, exact: true }));

/** Creates a project through the New project sheet. `start` is the title of an option of the + button. */
export const createProjectInApp = async (
  page,
  { start, name = 'Test house', currency, units, template },
) => {
  await pressButton(page, 'New project');
  await pressButton(page, new RegExp(`^${start}`));
  await page.getByLabel('Project name').fill(name);
  if (currency) {
    await page.getByRole('combobox').selectOption(currency);
  }
  for (const optionName of [units, template].filter(Boolean)) {
    await page.getByRole('radio', { name: optionName }).click();
  }
  await pressButton(page, 'Create project');
  await page.waitForURL(/projects\//);
};
