import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { InlineError } from '../ui/InlineError';
import { Text } from '../ui/Text';
import { BottomSheet } from './BottomSheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  errorMessage?: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  errorMessage,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      isDismissible={!isBusy}
      footer={
        <>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.actions.cancel')}
            isDisabled={isBusy}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {errorMessage ? <InlineError message={errorMessage} /> : null}
      <Text color="textSecondary">{message}</Text>
    </BottomSheet>
  );
}
