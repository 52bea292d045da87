import { button, expect, fillIn } from './app';

// The steps around a double tap. They press as a screen reader does, which leaves no guarded spot to wait for.

export const press = (control) => control.dispatchEvent('click');
export const inSheet = (page, name) => button(page.getByRole('dialog'), name);

/** Presses these buttons in turn. */
export async function pressAll(page, ...names) {
  for (const name of names) await press(button(page, name));
}

/** Opens the first such row's menu, and answers with one of its actions. */
export async function menuAction(page, row, action) {
  await press(button(page, typeof row === 'string' ? `Options for ${row}` : row).first());
  return inSheet(page, action);
}

export const pressInMenu = async (page, row, action) => press(await menuAction(page, row, action));

/** Opens a form and fills it in. Answers with its Save button. */
export async function filledForm(page, opener, values = {}) {
  await pressAll(page, opener);
  await fillIn(page, values);
  return button(page, 'Save');
}

/** The menu that opened the form has a Delete too. */
export async function binInForm(page) {
  await button(page, 'Save').waitFor();
  return button(page, 'Delete');
}

/** With a real click, which waits while the browser is busy printing. */
export async function closePrintSheet(page) {
  await inSheet(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Goes to an address as the browser's Forward button would, without loading the page again. */
export const goTo = (page, path) =>
  page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

/** A check that there are this many rows after each round. */
export const countIs =
  (rows, counts = [1, 2, 3]) =>
  (page, round) =>
    expect(rows(page)).toHaveCount(counts[round]);

/** A check that a row went, and that Undo brings it back. */
export const goesAndReturns =
  (rows, count = 1) =>
  async (page) => {
    await expect(button(page, 'Undo')).toBeVisible();
    await expect(rows(page)).toHaveCount(count - 1);
    await pressAll(page, 'Undo');
    await expect(rows(page)).toHaveCount(count);
  };
