import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { LightPill } from '../../components/LightPill';
import { ProgressBar } from '../../components/ProgressBar';
import { useCompactLayout } from '../../components/useCompactLayout';
import { useNow } from '../../components/useNow';
import { useFormat } from '../../i18n/useFormat';
import { selectExercisesById } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { selectReadiness } from '../../store/todaySelectors';
import { useStyles } from '../../theme/ThemeContext';
import { getCurrentExercise } from '../../training/session/progress';
import { SECOND_MS } from '../../utils/time';

export function SessionHeader({ session, onOpenOverview, onFinish }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { light } = useSelector(selectReadiness);
  const exercisesById = useSelector(selectExercisesById);
  const { isNarrowForText, isShort } = useCompactLayout();
  const current = getCurrentExercise(session);
  // In a short window the card's own title scrolls out of view above the current set.
  const title = isShort ? exercisesById.get(current.exerciseId).name : session.dayName;
  const finishProps = { label: t('session.finish.action'), onPress: onFinish };
  const position = t('session.position', {
    number: current.order + 1,
    total: session.exercises.length,
  });

  return (
    <>
      <View style={styles.row}>
        <View style={styles.titles}>
          <View style={styles.row}>
            <AppText
              variant={isNarrowForText ? 'rowTitle' : 'heading'}
              role="heading"
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </AppText>
            {!isNarrowForText && <LightPill light={light} />}
          </View>
          <ElapsedLine startedAt={session.startedAt} position={position} />
        </View>
        <IconButton icon="list" label={t('session.overview.title')} onPress={onOpenOverview} />
        {isNarrowForText ? (
          <IconButton icon="flag" {...finishProps} />
        ) : (
          <Button variant="secondary" isCompact {...finishProps} />
        )}
      </View>
      <View style={styles.segments}>
        {session.exercises.map(({ id, exerciseId, rows, sets }) => (
          <ProgressBar
            key={id}
            label={exercisesById.get(exerciseId).name}
            progress={sets.length / Math.max(1, rows.length)}
            height={5}
            style={styles.segment}
          />
        ))}
      </View>
    </>
  );
}

function ElapsedLine({ startedAt, position }) {
  const { formatTimer } = useFormat();
  const elapsedSeconds = (useNow(SECOND_MS) - Date.parse(startedAt)) / SECOND_MS;

  return (
    <AppText variant="detail" color="textSubtle" isTabular numberOfLines={1}>
      {`${formatTimer(elapsedSeconds)} · ${position}`}
    </AppText>
  );
}

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    titles: { flex: 1 },
    title: { flexShrink: 1 },
    segments: { flexDirection: 'row', gap: spacing.xs },
    segment: { flex: 1 },
  };
}
