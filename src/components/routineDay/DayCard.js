import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../theme/ThemeContext';
import { Button } from '../Button';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { DayHeader } from './DayHeader';
import { DayMenu } from './DayMenu';
import { ItemList } from './ItemList';

export function DayCard({ day, isNext, isExpanded, scrollRef, onExpandedChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  function openPicker() {
    navigation.navigate('ExercisePicker', { target: { type: 'day', dayId: day.id } });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <DayHeader
          day={day}
          isNext={isNext}
          isExpanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
        />
        {isExpanded && <DayMenu day={day} onOpen={() => onExpandedChange(true)} />}
      </View>
      {isExpanded && (
        <>
          {day.items.length > 0 && <ItemList day={day} scrollRef={scrollRef} />}
          <Divider style={styles.inset} />
          <Button
            label={t('routine.item.add')}
            accessibilityLabel={t('routine.item.addTo', { name: day.name })}
            icon="add"
            variant="link"
            style={[styles.inset, styles.addButton]}
            onPress={openPicker}
          />
        </>
      )}
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    card: { gap: 0, padding: 0 },
    header: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
    inset: { marginHorizontal: spacing.lg },
    addButton: { justifyContent: 'flex-start', minHeight: 48 },
  };
}
