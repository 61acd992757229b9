import type { Offering } from '@steady/domain/plans/offerings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillingService } from '../../data/billing/billing-service';
import { useWorkspace } from '../../data/session/session-context';
import { useViewer } from '../../data/subject/viewer';
import { Button, type ButtonProps } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { useShowMessage } from '../../ui/messages';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useOfferingText } from './use-offering-text';

interface PurchaseButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'size'> {
  billing: BillingService;
  offering: Offering;
  /** What the purchase ends, if anything. */
  warning?: string;
}

export function PurchaseButton({
  billing,
  offering,
  warning,
  ...buttonProps
}: PurchaseButtonProps) {
  const { t } = useTranslation();
  const { signals } = useWorkspace();
  const { language } = useViewer().preferences;
  const showMessage = useShowMessage();
  const { name, price, confirmation } = useOfferingText(offering);
  const [isConfirming, setIsConfirming] = useState(false);

  async function purchaseOffering(): Promise<void> {
    const result = await billing.purchase(offering.id);
    setIsConfirming(false);
    if (result === 'canceled') return;
    signals.emit({ topic: 'account' });
    showMessage({ text: confirmation });
  }

  return (
    <>
      <Button {...buttonProps} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={name}
          confirmLabel={t('plans.purchase.confirm')}
          onConfirm={purchaseOffering}
          onCancel={() => setIsConfirming(false)}
        >
          <Text>{price}</Text>
          {!!warning && <Text>{warning}</Text>}
          <Notice tone="tint" title={billing.paymentNotice[language]} />
        </ConfirmSheet>
      )}
    </>
  );
}
