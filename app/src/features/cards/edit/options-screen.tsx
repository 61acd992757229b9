import type { CardLibrary } from '@steady/domain/cards/card-library';
import { cardEntities } from '@steady/domain/entities/cards';
import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../../data/subject/subject';
import { useViewer } from '../../../data/subject/viewer';
import { useFormatter } from '../../../i18n/use-formatter';
import { Button } from '../../../ui/button';
import { ChoiceField } from '../../../ui/fields/choice-field';
import { TextField } from '../../../ui/fields/text-field';
import { ToggleField } from '../../../ui/fields/toggle-field';
import { Panel, Section } from '../../../ui/layout';
import { List, ListRow } from '../../../ui/list';
import { useShowMessage } from '../../../ui/messages';
import { Screen } from '../../../ui/screen';
import { useTheme } from '../../../ui/theme/theme';
import { DraftNotice } from '../../forms/draft-notice';
import { useDraftForm } from '../../forms/use-draft-form';
import { LibraryGate } from '../library-gate';

const HOLD_MINUTES = [15, 30, 60, 120];
const quietFormSchema = cardEntities.cardSettings.schema.pick({
  explanation: true,
  quietMinutes: true,
});

type CardSettings = CardLibrary['settings'];

function useSaveSettings() {
  const { writeEdits } = useSubject();
  return (data: Partial<CardSettings>) =>
    writeEdits([{ entity: 'cardSettings', id: SINGLETON_ID, data }]);
}

function QuietModeForm({ settings }: { settings: CardSettings }) {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { formatDuration } = useFormatter();
  const showMessage = useShowMessage();
  const saveSettings = useSaveSettings();
  const defaultExplanation = t('cards.quiet.defaultExplanation');
  const form = useDraftForm('quietMode', {
    schema: quietFormSchema,
    initialValues: {
      explanation: settings.explanation || defaultExplanation,
      quietMinutes: settings.quietMinutes,
    },
  });

  const saveForm = () =>
    form.submitForm(async ({ explanation, quietMinutes }) => {
      // The default text is stored as empty, so that it keeps following the language.
      await saveSettings({
        quietMinutes,
        explanation: explanation === defaultExplanation ? '' : explanation,
      });
      showMessage({ text: t('cards.options.quietSaved') });
    });

  return (
    <Panel>
      <DraftNotice form={form} />
      <TextField
        multiline
        label={t('cards.options.explanation')}
        style={{ minHeight: 220 * textScale }}
        {...form.bindField('explanation')}
      />
      <ChoiceField
        label={t('cards.options.holdLength')}
        hint={t('cards.options.holdHint')}
        options={HOLD_MINUTES.map((value) => ({ value, label: formatDuration(value) }))}
        {...form.bindField('quietMinutes')}
      />
      <Button variant="primary" label={t('cards.options.saveQuiet')} onPress={saveForm} />
    </Panel>
  );
}

function Options({ library: { settings, missingStarterIds } }: { library: CardLibrary }) {
  const { t } = useTranslation();
  const { sound } = useViewer().preferences;
  const { writeEdits } = useSubject();
  const showMessage = useShowMessage();
  const saveSettings = useSaveSettings();

  async function restoreStarters(): Promise<void> {
    await writeEdits(
      missingStarterIds.map((id) => ({ entity: 'deletedStarterCard', id, data: null })),
    );
    showMessage({ text: t('cards.options.startersRestored') });
  }

  return (
    <Screen title={t('cards.options.title')}>
      <List>
        <ToggleField
          label={t('cards.options.speaksOnTap')}
          hint={sound ? undefined : t('cards.options.soundIsOff')}
          disabled={!sound}
          value={sound && settings.speaksOnTap}
          onChange={(speaksOnTap) => saveSettings({ speaksOnTap })}
        />
        <ListRow
          title={t('cards.options.files')}
          detail={t('cards.options.filesDetail')}
          onPress={() => router.navigate('/cards/files')}
        />
        {missingStarterIds.length > 0 && (
          <ListRow
            title={t('cards.options.restoreStarters')}
            detail={t('cards.cardCount', { count: missingStarterIds.length })}
            onPress={restoreStarters}
          />
        )}
      </List>
      <Section title={t('cards.options.quietTitle')}>
        <QuietModeForm settings={settings} />
      </Section>
    </Screen>
  );
}

export function OptionsScreen() {
  const { t } = useTranslation();
  return (
    <LibraryGate title={t('cards.options.title')}>
      {(library) => <Options library={library} />}
    </LibraryGate>
  );
}
