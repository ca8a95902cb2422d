export function getButton(page, name) {
  return page.getByRole('button', { name });
}

export function getTextbox(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function openRoutineTab({ page, t }) {
  return page.getByRole('tab', { name: t('common.tab.routine') }).tap();
}
