// Finds and operates the controls of a page by their accessible names.

/** Locates the buttons whose name contains `name`. */
export function getButton(page, name) {
  return page.getByRole('button', { name });
}

/** Taps the control whose whole name is `name`, or matches it when that is a RegExp. */
export function tapControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).tap();
}

/** `tabName` is 'today', 'routine', 'history' or 'settings'. */
export function openTab({ page, t }, tabName) {
  return page.getByRole('tab', { name: t(`common.tab.${tabName}`) }).tap();
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function waitForText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}
