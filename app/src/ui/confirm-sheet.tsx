import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  title: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet stays open until the caller unmounts it, so a rejection is shown inside it. */
  onConfirm: () => unknown;
  onCancel: () => void;
  children: ReactNode;
}

/** Asks before one action. `children` explain its effect. */
export function ConfirmSheet({
  title,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} closeLabel={cancelLabel ?? t('common.cancel')} onClose={onCancel}>
      {children}
      <Button
        variant={isDestructive ? 'help' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
      />
    </Sheet>
  );
}
