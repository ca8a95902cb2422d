import { tapControl } from '../../support/controls';

export const scenes = ['score', 'red', 'baseline', 'pain', 'days'].map((topicName) => ({
  name: topicName,
  data: {},
  async runSteps({ page, t }) {
    await tapControl(page, t('rules.title'));
    if (topicName === 'score') return;
    await page
      .getByRole('heading', { name: t(`rules.topic.${topicName}.title`) })
      .evaluate((heading) => heading.scrollIntoView({ block: 'start' }));
  },
}));
