import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { DividedList } from '../../components/DividedList';
import { useExport } from '../../components/useExport';
import { selectHasUnreadableData } from '../../store/storageActions';
import { useSelector } from '../../store/StoreContext';
import { ExportOption } from './ExportOption';

const FORMAT_ICONS = { json: 'shield-checkmark-outline', csv: 'grid-outline' };

export function ExportSheet({ onClose }) {
  const { t } = useTranslation();
  const { busyFormat, startExport } = useExport(onClose);
  const isIncomplete = useSelector(selectHasUnreadableData);

  return (
    <BottomSheet title={t('settings.export.title')} onClose={onClose}>
      <DividedList>
        {Object.entries(FORMAT_ICONS).map(([fileFormat, icon]) => (
          <ExportOption
            key={fileFormat}
            icon={icon}
            title={t(`settings.export.${fileFormat}.title`)}
            subtitle={t(`settings.export.${fileFormat}.hint`)}
            isBusy={busyFormat === fileFormat}
            isDisabled={busyFormat !== null && busyFormat !== fileFormat}
            onPress={() => startExport(fileFormat)}
          />
        ))}
      </DividedList>
      {isIncomplete ? (
        <Banner type="warning" message={t('settings.export.incomplete')} />
      ) : (
        <Banner message={t('settings.export.advice')} />
      )}
    </BottomSheet>
  );
}
