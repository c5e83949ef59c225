import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../shared/components/Button';
import DeleteAccountDialog from './DeleteAccountDialog';

export default function DeleteAccountButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="text" label={t('privacy.account.action')} onPress={() => setIsOpen(true)} />
      {isOpen && <DeleteAccountDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
