import { createTranslator } from './support/createTranslator';
import { testJourney } from './support/testJourney';

testJourney('onboarding ends on Today in the chosen language', async ({ openApp }) => {
  const t = createTranslator('es');
  const page = await openApp({ language: 'en' });

  await page.getByText(t('common.language.es')).tap();
  await page.getByRole('button', { name: t('onboarding.accept') }).tap();

  await page.getByRole('tab', { name: t('common.tab.today'), selected: true }).waitFor();
});

testJourney('onboarding stays complete after a relaunch', async ({ openApp }) => {
  const t = createTranslator('en');
  const page = await openApp();
  await page.getByRole('button', { name: t('onboarding.accept') }).tap();
  await page.getByRole('tab', { name: t('common.tab.today') }).waitFor();

  await page.reload();

  await page.getByRole('tab', { name: t('common.tab.today'), selected: true }).waitFor();
});
