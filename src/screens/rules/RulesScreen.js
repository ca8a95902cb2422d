import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BackHeader } from '../../components/BackHeader';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useProgressiveItems } from '../../components/useProgressiveItems';
import { RULE_PARAMS } from '../../i18n/describeRule';
import { useFormat } from '../../i18n/useFormat';
import { selectSettings } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { RuleCard } from './RuleCard';
import { RuleExample } from './RuleExample';
import { getRuleExamples } from './ruleExamples';
import { RULE_SECTIONS } from './ruleTopics';
import { ScoreScale } from './ScoreScale';

export function RulesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useSelector(selectSettings).defaultUnit;
  const { exercise, item, examples } = useMemo(() => getRuleExamples(unit), [unit]);
  const sections = useProgressiveItems(Object.entries(RULE_SECTIONS), 1);
  const introParams = {
    item: format.formatItem(item),
    increment: format.formatWeight(exercise.increment, unit),
  };

  function renderTopic({ name, icon, tone, points }) {
    return (
      <RuleCard
        key={name}
        icon={icon}
        tone={tone}
        title={t(`rules.topic.${name}.title`)}
        points={points.map((point) => t(`rules.topic.${name}.${point}`, RULE_PARAMS))}
      >
        {name === 'score' && <ScoreScale />}
        {name in examples && (
          <RuleExample
            example={examples[name]}
            exercise={exercise}
            tone={tone}
            label={t(`rules.topic.${name}.example`)}
          />
        )}
      </RuleCard>
    );
  }

  return (
    <Screen header={<BackHeader title={t('rules.title')} />}>
      <AppText color="textSubtle">{t('rules.intro', introParams)}</AppText>
      {sections.map(([name, topics]) => (
        <Section key={name} title={t(`rules.section.${name}`)}>
          {topics.map(renderTopic)}
        </Section>
      ))}
      <Banner icon="medkit" message={t('common.disclaimer')} />
    </Screen>
  );
}
