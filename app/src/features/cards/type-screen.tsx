import { addRecentPhrase } from '@steady/domain/cards/recent-phrases';
import { normalizeText } from '@steady/domain/fields';
import { router } from 'expo-router';
import Maximize from '@lucide/icons/icons/maximize';
import Volume2 from '@lucide/icons/icons/volume-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { useSubject } from '../../data/subject/subject';
import { useViewer } from '../../data/subject/viewer';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { Row, Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { useShowMessage } from '../../ui/messages';
import { Screen } from '../../ui/screen';
import { CardOverlay, type CardOverlayHandle } from './card-overlay';

const NO_PHRASES: string[] = [];

export function TypeScreen() {
  const { t } = useTranslation();
  const { ownerId } = useSubject();
  const { isSimpleMode } = useViewer();
  const showMessage = useShowMessage();
  const [draft, setDraft] = useLocalValue({ key: `draft.${ownerId}.phrase`, defaultValue: '' });
  const [phrases, setPhrases] = useLocalValue({
    key: `recentPhrases.${ownerId}`,
    defaultValue: NO_PHRASES,
  });
  const [isEmptySubmit, setIsEmptySubmit] = useState(false);
  const overlay = useRef<CardOverlayHandle>(null);

  function showPhrase(text: string, autoPlay: boolean): void {
    Keyboard.dismiss();
    overlay.current?.showCard({ text, autoPlay });
  }

  function submitDraft(autoPlay: boolean): void {
    const text = normalizeText(draft);
    setIsEmptySubmit(text === '');
    if (text === '') return;
    setPhrases(addRecentPhrase(phrases, text));
    setDraft(null);
    showPhrase(text, autoPlay);
  }

  function clearPhrases(): void {
    setPhrases(null);
    showMessage({
      text: t('cards.type.cleared'),
      onUndo: () => Promise.resolve(setPhrases(phrases)),
    });
  }

  return (
    <Screen kind="focus" title={t('cards.type.title')}>
      <TextField
        autoFocus
        multiline
        label={t('cards.type.label')}
        error={isEmptySubmit && draft.trim() === '' ? t('cards.type.required') : undefined}
        value={draft}
        onChange={setDraft}
      />
      <Row wrap>
        <Button
          grow={1}
          size="large"
          variant="primary"
          icon={Maximize}
          label={t('cards.type.show')}
          onPress={() => submitDraft(false)}
        />
        <Button
          grow={1}
          size="large"
          icon={Volume2}
          label={t('cards.type.say')}
          onPress={() => submitDraft(true)}
        />
      </Row>
      {phrases.length > 0 && (
        <Section title={t('cards.type.recent')}>
          <List>
            {phrases.map((text) => (
              <ListRow
                key={text}
                title={text}
                onPress={() => showPhrase(text, false)}
                actions={
                  !isSimpleMode && (
                    <Button
                      size="small"
                      label={t('cards.type.makeCard')}
                      spokenLabel={`${t('cards.type.makeCard')}: ${text}`}
                      onPress={() => router.push({ pathname: '/cards/new', params: { text } })}
                    />
                  )
                }
              />
            ))}
          </List>
          <Button
            size="small"
            variant="plain"
            label={t('cards.type.clear')}
            onPress={clearPhrases}
          />
        </Section>
      )}
      <CardOverlay ref={overlay} />
    </Screen>
  );
}
