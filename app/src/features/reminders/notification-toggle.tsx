import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { ToggleField } from '../../ui/fields/toggle-field';

type PreferenceName =
  'alertsOn' | 'pushOn' | 'emailOn' | 'medicationNamesInReminders' | 'remindAtRoutineStartOnly';

export function NotificationToggle({ name }: { name: PreferenceName }) {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = useViewer();
  return (
    <ToggleField
      label={t(`reminders.settings.${name}`)}
      hint={t(`reminders.settings.${name}Hint`)}
      value={preferences[name]}
      onChange={(value) => updatePreferences({ [name]: value })}
    />
  );
}
