import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StorageBanner } from '../../components/StorageBanner';
import { TitleHeader } from '../../components/TitleHeader';
import { useFormat } from '../../i18n/useFormat';
import { selectToday } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { RecurringPainBanner } from './RecurringPainBanner';
import { UnsavedSessionBanner } from './UnsavedSessionBanner';

/** What every state of Today shares: the date, the notices and the link to the rules. */
export function TodayLayout({ title, trailing, footer, hasRulesLink = true, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useSelector(selectToday);

  return (
    <Screen
      header={
        <TitleHeader overline={format.formatLongDate(today)} title={title} trailing={trailing} />
      }
      footer={footer}
    >
      <StorageBanner />
      <UnsavedSessionBanner />
      <RecurringPainBanner />
      {children}
      {hasRulesLink && (
        <Button
          variant="link"
          icon="information-circle-outline"
          label={t('rules.title')}
          onPress={() => navigation.navigate('Rules')}
        />
      )}
    </Screen>
  );
}
