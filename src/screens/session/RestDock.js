import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { REST_ADJUSTMENT_SEC } from '../../constants/rules';
import { adjustRest, skipRest } from '../../store/restActions';
import { selectActiveSession } from '../../store/selectors';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';
import { DoubleTapGuard } from './DoubleTapGuard';
import { RestStatus } from './RestStatus';
import { useRestTimer } from './useRestTimer';

const selectRest = (state) => selectActiveSession(state)?.rest ?? null;

/** The rest timer above the tab bar. `onOpenSession` leads back to the session from any tab. */
export function RestDock({ onOpenSession }) {
  const styles = useStyles(createStyles);
  const rest = useSelector(selectRest);

  return (
    <DoubleTapGuard layoutKey={rest?.startedAt} style={!rest && styles.hidden}>
      {rest && <RestTimer key={rest.startedAt} rest={rest} onOpenSession={onOpenSession} />}
    </DoubleTapGuard>
  );
}

function RestTimer({ rest, onOpenSession }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const styles = useStyles(createStyles);
  const timer = useRestTimer(rest);
  const seconds = REST_ADJUSTMENT_SEC;

  const renderAdjustButton = (sign, direction, labelKey) => (
    <Button
      variant="surface"
      isCompact
      label={`${sign}${seconds}`}
      accessibilityLabel={t(labelKey, { seconds })}
      style={styles.adjustButton}
      onPress={() => adjustRest(store, direction * seconds)}
    />
  );

  return (
    <View style={[styles.dock, timer.isOver && styles.overDock]}>
      <RestStatus {...timer} onPress={onOpenSession} />
      {!timer.isOver && renderAdjustButton('−', -1, 'session.rest.shorten')}
      {renderAdjustButton('+', 1, 'session.rest.extend')}
      <IconButton
        variant="sunken"
        size={18}
        icon={timer.isOver ? 'close' : 'play-skip-forward'}
        label={t(timer.isOver ? 'common.action.dismiss' : 'session.rest.skip')}
        onPress={() => skipRest(store)}
      />
    </View>
  );
}

function createStyles({ colors, floatingShadow, radius, spacing }) {
  return {
    hidden: { display: 'none' },
    dock: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingVertical: spacing.sm,
      paddingHorizontal: 10,
      borderRadius: 20,
      borderWidth: 1,
      borderColor: colors.action,
      backgroundColor: colors.surfaceRaised,
      boxShadow: floatingShadow,
    },
    overDock: { borderColor: colors.greenFill, backgroundColor: colors.greenTint },
    adjustButton: {
      paddingHorizontal: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.background,
    },
  };
}
