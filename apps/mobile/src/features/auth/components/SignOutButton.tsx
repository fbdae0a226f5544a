import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '@/shared/components';
import { useAppDispatch } from '@/state';
import { signOut } from '../services/authRequests';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="destructive"
        icon="log-out-outline"
        label={t('auth.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('auth.signOut.title')}
        message={t('auth.signOut.message')}
        confirmLabel={t('auth.signOut.confirm')}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
