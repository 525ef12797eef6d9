import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import { writeFailureText } from '@state/storageTrouble';
import { ActionButton } from '@ui/ActionButton';
import { Dialog } from '@ui/Dialog';
import { ErrorText } from '@ui/ErrorText';

interface Props {
  title: string;
  isChanged: boolean;
  /** Starts the write, or gives null when the fields don't allow one. */
  save: () => Promise<unknown> | null;
  onClose: () => void;
  children: (submit: () => void) => ReactNode;
}

/** Closes only once storage has the change, and asks before a stray tap throws typed text away. */
export function FormDialog({ title, isChanged, save, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  function submit(): void {
    const write = isSaving ? null : save();
    if (!write) return;
    setIsSaving(true);
    write.then(onClose, (error: unknown) => {
      setIsSaving(false);
      setFailure(t('saved.notSaved', { reason: writeFailureText(error) }));
    });
  }

  // The question takes the form's place: iOS can't swap one modal for another reliably.
  if (isAsking) {
    const keepEditing = (): void => setIsAsking(false);
    return (
      <Dialog
        title={t('saved.discard.title')}
        onDismiss={keepEditing}
        actions={
          <>
            <ActionButton label={t('saved.discard.cancel')} onPress={keepEditing} />
            <ActionButton mode="contained" label={t('saved.discard.confirm')} onPress={onClose} />
          </>
        }
      >
        <Text variant="bodyLarge">{t('saved.discard.body')}</Text>
      </Dialog>
    );
  }
  return (
    <Dialog
      title={title}
      onDismiss={isChanged ? () => setIsAsking(true) : onClose}
      actions={
        <>
          <ActionButton label={t('common.cancel')} onPress={onClose} />
          <ActionButton mode="contained" label={t('common.save')} onPress={submit} />
        </>
      }
    >
      {children(submit)}
      {failure && <ErrorText text={failure} />}
    </Dialog>
  );
}
