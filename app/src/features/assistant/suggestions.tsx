import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useTheme } from '../../ui/theme/theme';

interface SuggestionsProps {
  texts: string[] | undefined;
  onSend: (text: string) => Promise<void>;
}

/** Follow-up messages, on the side and in the color of the user's own. */
export function Suggestions({ texts = [], onSend }: SuggestionsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (texts.length === 0) return null;
  return (
    <Row wrap style={{ justifyContent: 'flex-end' }}>
      {texts.map((text) => (
        <Button
          key={text}
          size="small"
          label={text}
          spokenLabel={t('assistant.sendSuggestion', { text })}
          onPress={() => onSend(text)}
          style={{ backgroundColor: colors.tint }}
        />
      ))}
    </Row>
  );
}
