import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { BackHeader } from '../../../components/BackHeader';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { RATING_NAMES } from '../../../constants/rules';
import { saveCheckIn, skipCheckIn } from '../../../store/checkInActions';
import { useAppStore, useSelector } from '../../../store/StoreContext';
import { selectCurrentCheckIn } from '../../../store/todaySelectors';
import { useStyles } from '../../../theme/ThemeContext';
import { RatingRow } from './RatingRow';

/** Below this window height the four ratings share one card, so that none needs scrolling. */
const SEPARATE_CARDS_MIN_HEIGHT = 800;

function getSavedRatings(checkIn) {
  if (!checkIn || checkIn.skipped) return {};
  return Object.fromEntries(RATING_NAMES.map((name) => [name, checkIn[name]]));
}

export function CheckInScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const styles = useStyles(createStyles);
  const checkIn = useSelector(selectCurrentCheckIn);
  const [ratings, setRatings] = useState(() => getSavedRatings(checkIn));
  const isCompact = useWindowDimensions().height < SEPARATE_CARDS_MIN_HEIGHT;
  const isComplete = RATING_NAMES.every((name) => name in ratings);
  const hasPain = checkIn?.pains.length > 0;

  const handleRate = useCallback(
    (name, rating) => {
      store.services.haptics.playSelection();
      setRatings((current) => ({ ...current, [name]: rating }));
    },
    [store],
  );

  function handleSkip() {
    skipCheckIn(store);
    navigation.popTo('Today');
  }

  function handleSaveWithoutPain() {
    saveCheckIn(store, { ratings, pains: [] });
    navigation.popTo('Today');
  }

  const rows = RATING_NAMES.map((name) => (
    <RatingRow
      key={name}
      name={name}
      value={ratings[name]}
      isCompact={isCompact}
      onChange={handleRate}
    />
  ));
  const skipButton = !checkIn && (
    <Button variant="link" label={t('common.action.skip')} onPress={handleSkip} />
  );
  const painAction = {
    label: t(hasPain ? 'checkIn.stillHurts' : 'checkIn.somethingHurts'),
    onPress: () => navigation.navigate('Pain', { ratings }),
  };
  const noPainAction = {
    label: t(hasPain ? 'checkIn.painGone' : 'checkIn.noPain'),
    onPress: handleSaveWithoutPain,
  };
  // With pain already reported, the main action keeps it, so a redo does not clear it by habit.
  const [secondaryAction, mainAction] = hasPain
    ? [noPainAction, painAction]
    : [painAction, noPainAction];

  return (
    <Screen
      header={<BackHeader title={t('checkIn.title')} trailing={skipButton} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            isDisabled={!isComplete}
            style={styles.action}
            {...secondaryAction}
          />
          <Button isDisabled={!isComplete} style={styles.action} {...mainAction} />
        </ButtonRow>
      }
    >
      {isCompact ? <Card isList>{rows}</Card> : rows.map((row) => <Card key={row.key}>{row}</Card>)}
    </Screen>
  );
}

function createStyles({ spacing }) {
  // Narrow padding keeps both actions on one line at 320 points.
  return { action: { paddingHorizontal: spacing.sm } };
}
