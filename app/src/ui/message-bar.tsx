import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Panel, Row } from './layout';
import { MessageContext, useShowMessage } from './messages';
import { Text } from './text';

export function MessageBar() {
  const { t } = useTranslation();
  const message = use(MessageContext);
  const showMessage = useShowMessage();
  if (!message) return null;

  const { text, isError, onUndo } = message;
  return (
    <Panel
      tone={isError ? 'helpTint' : 'tint'}
      style={{ marginHorizontal: 16, marginVertical: 8, paddingVertical: 8 }}
    >
      <Row wrap style={{ justifyContent: 'flex-end' }}>
        <Text role="alert" maxScale={1.5} style={{ flexGrow: 1, flexBasis: 120 }}>
          {text}
        </Text>
        {onUndo && (
          <Button
            size="small"
            label={t('common.undo')}
            onPress={() => onUndo().then(() => showMessage(null))}
          />
        )}
        <Button
          size="small"
          variant="plain"
          label={t('common.dismiss')}
          onPress={() => showMessage(null)}
        />
      </Row>
    </Panel>
  );
}
