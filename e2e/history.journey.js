import { buildData, buildSession } from '../test/support/builders';
import { tapControl } from './support/controls';
import { testJourney } from './support/testJourney';

async function openBenchProgress(page) {
  await page.getByRole('radio', { name: 'Exercises' }).tap();
  await tapControl(page, /^Bench Press/);
}

testJourney('a past set corrected to 60 kg fixes the graph and the plan', async ({ openApp }) => {
  const sessions = [buildSession({ date: '2027-01-07', sets: '600×10 60×10,10' })];
  const page = await openApp({ data: buildData({ sessions }) });

  await tapControl(page, 'History', 'tab');
  await tapControl(page, /^Thursday,? 7 January/);
  await tapControl(page, 'Edit Bench Press, Set 1, 600 kg × 10');
  await page.getByRole('textbox', { name: /^Weight/ }).fill('60');
  await tapControl(page, 'Save');
  await tapControl(page, /view progress$/);

  await page.getByRole('img', { name: /1 session: 60 kg × 10 on 7 Jan/ }).waitFor();
  await page.reload();
  await page.getByText('3 × 10 · 60 kg').waitFor();
});

testJourney('a tap and a drag on the graph read its points', async ({ openApp }) => {
  const sessions = [
    buildSession({ date: '2026-12-07', sets: '50×8' }),
    buildSession({ date: '2026-12-22', sets: '55×8' }),
    buildSession({ date: '2027-01-07', sets: '60×8' }),
  ];
  const page = await openApp({ data: buildData({ sessions }) });
  await tapControl(page, 'History', 'tab');
  await openBenchProgress(page);
  const chart = page.getByRole('img', { name: /^Top set graph/ });

  await chart.tap();
  await page.getByText('Top set · 22 Dec 2026').waitFor();

  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await page.getByText('Top set · 7 Dec 2026').waitFor();
});

testJourney('a session at 00:55 in Madrid shows on its local date', async ({ openApp }) => {
  const sessions = [buildSession({ date: '2027-01-01', startedAt: '2026-12-31T23:55:00Z' })];
  const page = await openApp({ data: buildData({ sessions }), timezone: 'Europe/Madrid' });

  await tapControl(page, 'History', 'tab');
  await page.getByRole('button', { name: /^Upper A, Fri,? 1 Jan/ }).waitFor();
  await tapControl(page, /^Friday,? 1 January/);
  await page.getByText(/1 Jan · 0:55/).waitFor();
  await tapControl(page, /view progress$/);
  await page.getByText('Top set · 1 Jan').waitFor();
});
