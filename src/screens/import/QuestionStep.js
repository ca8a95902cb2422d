import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { useCompactLayout } from '../../components/useCompactLayout';
import { UNITS } from '../../constants/exercise';
import { useFormat } from '../../i18n/useFormat';
import { useStyles } from '../../theme/ThemeContext';
import { StepScreen } from './StepScreen';

const QUESTION_ICONS = { unit: 'barbell', dateOrder: 'calendar' };

/** Each choice shows how the lifter's own example would be read. */
function listChoices({ code, params }, t, { formatWeight, formatLongDate }) {
  if (code === 'unit') {
    return UNITS.map((unit) => ({
      value: unit,
      label: t(`common.unitName.${unit}`),
      example: `${formatWeight(params.weight, unit)} × ${params.reps}`,
    }));
  }
  return ['dayFirst', 'monthFirst'].map((order) => ({
    value: order,
    label: t(`import.question.dateOrder.${order}`),
    example: formatLongDate(params[`${order}Date`]),
  }));
}

export function QuestionStep({ question, fileName, onAnswer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles(createStyles);
  const { isShort } = useCompactLayout();
  const { code, params } = question;

  const choices = listChoices(question, t, format).map(({ value, label, example }) => (
    <Card
      key={value}
      label={`${label}, ${example}`}
      style={styles.choice}
      onPress={() => onAnswer(value)}
    >
      <View style={styles.choiceTexts}>
        <AppText variant="overline" color="actionText">
          {label}
        </AppText>
        <AppText variant={code === 'unit' ? 'heading' : 'rowTitle'}>{example}</AppText>
      </View>
      <Icon name="chevron-forward" color="textSubtle" />
    </Card>
  ));

  return (
    <StepScreen fileName={fileName}>
      <View style={styles.question}>
        {!isShort && <IconBadge icon={QUESTION_ICONS[code]} size={64} />}
        <AppText variant="cardTitle" role="heading" align="center">
          {t(`import.question.${code}.title`)}
        </AppText>
        <AppText color="textSubtle" align="center" style={styles.message}>
          {t(`import.question.${code}.message`, params)}
        </AppText>
      </View>
      {choices}
    </StepScreen>
  );
}

function createStyles({ spacing }) {
  return {
    question: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
    message: { maxWidth: 300 },
    choice: { flexDirection: 'row', alignItems: 'center' },
    choiceTexts: { flex: 1, gap: 2 },
  };
}
