import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { StandalonePage } from './standalone-page';

function OpenElsewhereMessage() {
  const { t } = useTranslation();
  return <EmptyState title={t('shell.openElsewhere.title')} text={t('shell.openElsewhere.text')} />;
}

/** Shown in a second browser tab until the first one releases the database. */
export function OpenElsewhere() {
  return (
    <StandalonePage>
      <OpenElsewhereMessage />
    </StandalonePage>
  );
}
