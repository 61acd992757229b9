import { isLateMark } from '@steady/domain/health/dose-edits';
import {
  getDoseStatus,
  isScheduledDose,
  type DoseOccurrence,
} from '@steady/domain/health/dose-occurrences';
import CircleCheck from '@lucide/icons/icons/circle-check';
import CircleMinus from '@lucide/icons/icons/circle-minus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSubjectTime } from '../../data/subject/use-now';
import { joinDetails } from '../../i18n/join-details';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Picture } from '../pictures/picture';
import { formatMedicationTitle } from './describe-medication';
import { getDosePath, useOpenHealthRoute } from './health-routes';
import { LateTakenButton } from './late-taken-button';
import { TakenButton } from './taken-button';
import { useDoseActions } from './use-dose-actions';
import { useDoseStatusText } from './use-dose-status-text';

const PICTURE_SIZE = 40;
const MARK_ICONS = { taken: CircleCheck, skipped: CircleMinus };

function DosePicture({ dose: { mark, medication } }: { dose: DoseOccurrence }) {
  if (!mark) return <Picture picture={medication.picture ?? 'pill'} size={PICTURE_SIZE} />;
  return (
    <View style={{ width: PICTURE_SIZE, alignItems: 'center' }}>
      <Icon glyph={MARK_ICONS[mark.status]} color="primary" size={30} />
    </View>
  );
}

interface DoseRowProps {
  dose: DoseOccurrence;
  /** The history has day headings, and no buttons because "taken now" would be wrong there. */
  isInHistory?: boolean;
}

/** One dose inside a `List`. Pressing it opens the dose, which has every action. */
export function DoseRow({ dose, isInHistory }: DoseRowProps) {
  const { t } = useTranslation();
  const { now, zone } = useSubjectTime();
  const { formatDueTime, formatInstantTime } = useFormatter();
  const openRoute = useOpenHealthRoute();
  const { canMark, canSnooze, tapLockStyle, setMark, markNow, snoozeDose } = useDoseActions();
  const time = isInHistory
    ? formatInstantTime(dose.dueAt, dose.zone)
    : formatDueTime(dose, { now, zone });
  const statusText = useDoseStatusText(dose, now);
  const status = getDoseStatus(dose, now);
  const hasActions = canMark && !isInHistory;

  const getButtonProps = (label: string) => ({
    label,
    spokenLabel: `${label}: ${dose.medication.name}, ${time}`,
    size: 'small' as const,
  });
  const takenProps = { ...getButtonProps(t('health.dose.take')), dose };
  const takenButton = isLateMark(dose, now) ? (
    <LateTakenButton {...takenProps} dueText={time} />
  ) : (
    <TakenButton {...takenProps} />
  );
  const singleAction = dose.mark ? (
    <Button
      {...getButtonProps(t('common.undo'))}
      variant="plain"
      onPress={() => setMark(dose, null)}
    />
  ) : (
    takenButton
  );

  return (
    <View style={tapLockStyle}>
      <ListRow
        title={formatMedicationTitle(dose.medication)}
        detail={joinDetails(
          isScheduledDose(dose) ? time : t('health.frequency.asNeeded'),
          statusText,
          status === 'due' && dose.medication.instructions,
        )}
        leading={<DosePicture dose={dose} />}
        onPress={() => openRoute(getDosePath(dose))}
        actions={hasActions && status !== 'due' && singleAction}
      />
      {hasActions && status === 'due' && (
        <Row wrap style={{ paddingBottom: 12 }}>
          <TakenButton {...takenProps} variant="primary" grow={3} />
          <Button
            {...getButtonProps(t('health.dose.skip'))}
            grow={1}
            onPress={() => markNow(dose, 'skipped')}
          />
          {canSnooze && (
            <Button
              {...getButtonProps(t('health.dose.snooze'))}
              grow={1}
              onPress={() => snoozeDose(dose)}
            />
          )}
        </Row>
      )}
    </View>
  );
}
