import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, RowGroup, SettingsRow, useToast } from '@/shared/components';
import { useErrorMessage } from '@/shared/i18n';
import { selectIsSignedIn, useAppSelector } from '@/state';
import { useRequest } from '../hooks/useRequest';
import { deleteAccount } from '../services/authRequests';

function DeleteAccountControl(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useRequest({
    onSuccess: () => showToast({ message: t('auth.deleteAccount.success') }),
  });

  function openConfirmation(): void {
    request.clearError();
    setIsConfirming(true);
  }

  return (
    <>
      <RowGroup>
        <SettingsRow
          isDestructive
          icon="trash-outline"
          title={t('auth.deleteAccount.action')}
          caption={t('auth.deleteAccount.caption')}
          onPress={openConfirmation}
        />
      </RowGroup>
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        isBusy={request.isPending}
        title={t('auth.deleteAccount.title')}
        message={t('auth.deleteAccount.message')}
        confirmLabel={t('auth.deleteAccount.confirm')}
        errorMessage={request.error && getErrorMessage(request.error)}
        onConfirm={() => request.send(deleteAccount())}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function DeleteAccountRow(): ReactElement | null {
  return useAppSelector(selectIsSignedIn) ? <DeleteAccountControl /> : null;
}
