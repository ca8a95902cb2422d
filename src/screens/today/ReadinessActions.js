import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { PAIN_APPEARANCE } from '../../components/painAppearance';
import { Pill } from '../../components/Pill';
import { useStyles } from '../../theme/ThemeContext';

/** The foot of the readiness card: the reported pains, which open the pain step, and Redo. */
export function ReadinessActions({ checkIn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { pains, skipped } = checkIn;
  const painsText = pains
    .map(({ zone, kind }) => `${t(`common.zone.${zone}`)} (${t(`common.painKind.${kind}`)})`)
    .join(', ');

  return (
    <View style={styles.row}>
      <AppPressable
        label={pains.length > 0 ? t('today.editPain', { pains: painsText }) : t('today.addPain')}
        style={styles.pains}
        onPress={() => navigation.navigate('Pain')}
      >
        {pains.map(({ zone, kind }) => (
          <Pill key={zone} label={t(`common.zone.${zone}`)} {...PAIN_APPEARANCE[kind]} />
        ))}
        {pains.length === 0 && (
          <>
            <Icon name="bandage-outline" color="textSubtle" size={18} />
            <AppText variant="detailStrong" color="textSubtle" style={styles.prompt}>
              {t('today.addPain')}
            </AppText>
          </>
        )}
      </AppPressable>
      <Button
        variant="link"
        icon={skipped ? 'happy-outline' : 'refresh'}
        label={t(skipped ? 'today.checkIn' : 'today.redo')}
        accessibilityLabel={t(skipped ? 'today.checkIn' : 'today.redoLabel')}
        onPress={() => navigation.navigate('CheckIn')}
      />
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    pains: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      gap: 6,
      paddingVertical: spacing.sm,
    },
    prompt: { flex: 1 },
  };
}
