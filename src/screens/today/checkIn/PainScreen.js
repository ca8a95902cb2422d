import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { BackHeader } from '../../../components/BackHeader';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { Screen } from '../../../components/Screen';
import { ZONES } from '../../../constants/exercise';
import { reportPain, saveCheckIn } from '../../../store/checkInActions';
import { useAppStore } from '../../../store/StoreContext';
import { selectReadiness } from '../../../store/todaySelectors';
import { useStyles } from '../../../theme/ThemeContext';
import { BodyFigure } from './BodyFigure';
import { PainKindCard } from './PainKindCard';

const INITIAL_KIND = 'dull';

/** With `route.params.ratings` it ends a check-in; without, it edits the current one's pains. */
export function PainScreen({ navigation, route }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const styles = useStyles(createStyles);
  const ratings = route.params?.ratings;
  const [pains, setPains] = useState(() => selectReadiness(store.getState()).pains);
  const scrollRef = useRef(null);
  const zones = pains.map((pain) => pain.zone);

  function handleChangeZones(nextZones) {
    const getKind = (zone) => pains.find((pain) => pain.zone === zone)?.kind ?? INITIAL_KIND;
    store.services.haptics.playSelection();
    setPains(nextZones.map((zone) => ({ zone, kind: getKind(zone) })));
    // The new zone's kind is chosen at the end of the page, which may be out of view.
    if (nextZones.length > zones.length) {
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    }
  }

  function handleToggleZone(zone) {
    handleChangeZones(
      zones.includes(zone) ? zones.filter((other) => other !== zone) : [...zones, zone],
    );
  }

  function handleChangeKind(zone, kind) {
    setPains(pains.map((pain) => (pain.zone === zone ? { zone, kind } : pain)));
  }

  function handleSave() {
    if (ratings) {
      saveCheckIn(store, { ratings, pains });
      navigation.popTo('Today');
    } else {
      reportPain(store, pains);
      navigation.goBack();
    }
  }

  const saveKey = ratings ? 'checkIn.seePlan' : 'checkIn.updatePlan';

  return (
    <Screen
      scrollRef={scrollRef}
      header={<BackHeader title={t('checkIn.painTitle')} />}
      footer={
        <Button label={t(pains.length > 0 ? saveKey : 'checkIn.noPain')} onPress={handleSave} />
      }
    >
      <Card style={styles.map}>
        <BodyFigure view="front" pains={pains} onToggleZone={handleToggleZone} />
        <BodyFigure view="back" pains={pains} onToggleZone={handleToggleZone} />
      </Card>
      <ChipGroup
        label={t('checkIn.painTitle')}
        options={ZONES.map((zone) => ({ value: zone, label: t(`common.zone.${zone}`) }))}
        value={zones}
        isMultiple
        onChange={handleChangeZones}
      />
      {pains.length === 0 && (
        <AppText variant="detail" color="textSubtle" align="center">
          {t('checkIn.painHint')}
        </AppText>
      )}
      {pains.map((pain) => (
        <PainKindCard
          key={pain.zone}
          pain={pain}
          onChangeKind={(kind) => handleChangeKind(pain.zone, kind)}
        />
      ))}
    </Screen>
  );
}

function createStyles({ spacing }) {
  return {
    map: {
      flexDirection: 'row',
      justifyContent: 'space-evenly',
      gap: 0,
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
    },
  };
}
