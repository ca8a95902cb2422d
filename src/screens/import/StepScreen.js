import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';

/** The Screen of every step of an import. */
export function StepScreen({ title, fileName, trailing, ...screenProps }) {
  const { t } = useTranslation();
  const header = (
    <BackHeader title={title ?? t('import.title')} subtitle={fileName} trailing={trailing} />
  );
  return <Screen header={header} {...screenProps} />;
}
