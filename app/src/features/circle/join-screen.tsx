import { circleEndpoints, circleErrors } from '@steady/domain/api/circle';
import { getErrorCode } from '@steady/domain/api/errors';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/session/session-context';
import { describeError } from '../../i18n/describe-error';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { useShowMessage } from '../../ui/messages';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAction } from '../../ui/use-action';
import { useAppForm } from '../forms/use-app-form';

export function JoinScreen() {
  const { t } = useTranslation();
  const { callApi, signals } = useWorkspace();
  const showMessage = useShowMessage();
  const form = useAppForm({
    schema: circleEndpoints.requestLink.input,
    initialValues: { code: '' },
  });

  async function requestLink(input: { code: string }): Promise<void> {
    try {
      await callApi('requestLink', input);
    } catch (error) {
      const isAboutCode = Object.hasOwn(circleErrors, getErrorCode(error) ?? '');
      if (!isAboutCode) throw error;
      form.methods.setError('code', { message: describeError(error, t) });
      return;
    }
    signals.emit({ topic: 'account' });
    showMessage({ text: t('circle.join.sent') });
    navigateBack();
  }
  const { runAction: submitCode, isBusy } = useAction(() => form.submitForm(requestLink));

  return (
    <Screen
      title={t('circle.join.title')}
      footer={
        <Button
          variant="primary"
          label={t('circle.join.send')}
          disabled={isBusy}
          onPress={submitCode}
        />
      }
    >
      <Text>{t('circle.join.explanation')}</Text>
      <TextField
        label={t('circle.join.code')}
        hint={t('circle.join.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitCode}
        style={{ letterSpacing: 4 }}
        {...form.bindField('code')}
      />
      <Text variant="secondary">{t('circle.join.lifetime')}</Text>
    </Screen>
  );
}
