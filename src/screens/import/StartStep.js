import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useCompactLayout } from '../../components/useCompactLayout';
import { useStyles } from '../../theme/ThemeContext';
import { StepScreen } from './StepScreen';

const SOURCE_ICONS = {
  strong: 'barbell',
  hevy: 'barbell',
  fitNotes: 'barbell',
  fitbod: 'barbell',
  spreadsheet: 'grid',
  backup: 'archive',
};

export function StartStep({ onChooseFile }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isNarrow } = useCompactLayout();

  return (
    <StepScreen
      footer={<Button label={t('import.chooseFile')} icon="document-text" onPress={onChooseFile} />}
    >
      <View style={styles.hero}>
        <View style={styles.texts}>
          <AppText variant="cardTitle">{t('import.start.title')}</AppText>
          <AppText variant="detail" color="textSubtle">
            {t('import.start.message')}
          </AppText>
        </View>
        {!isNarrow && <Illustration name="import" width={128} />}
      </View>
      <Section title={t('import.start.sources')}>
        <Card isList>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <ListRow
              key={source}
              leading={<IconBadge icon={icon} size={36} />}
              title={t(`import.source.${source}`)}
              subtitle={t(`import.start.location.${source}`)}
            />
          ))}
        </Card>
      </Section>
    </StepScreen>
  );
}

function createStyles({ spacing }) {
  return {
    hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    texts: { flex: 1, gap: spacing.xs },
  };
}
