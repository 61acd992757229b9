import {
  formatTelUrl,
  parsePhoneNumber,
  type PhoneNumber,
} from '@steady/domain/crisis/phone-number';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import { useShowMessage } from '../../ui/messages';

/** Opens the dialer or the messaging app. On a device with neither, it shows the number to use. */
export function usePhone() {
  const { t } = useTranslation();
  const { links } = useDevice();
  const showMessage = useShowMessage();

  async function openNumber(number: string, open: (parsed: PhoneNumber) => Promise<void>) {
    const showFailure = () =>
      showMessage({ text: t('crisis.cannotOpen', { number }), isError: true });
    const parsed = parsePhoneNumber(number);
    if (parsed) await open(parsed).catch(showFailure);
    else showFailure();
  }

  return {
    startCall: (number: string) =>
      openNumber(number, (parsed) => links.openUrl(formatTelUrl(parsed))),
    composeText: (number: string, body: string) =>
      openNumber(number, ({ dialString }) => links.composeTextMessage(dialString, body)),
  };
}
