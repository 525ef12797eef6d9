import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import { ActionButton } from './ActionButton';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question before something that can't be undone. Mount it to ask. */
export function ConfirmDialog(props: Props): ReactElement {
  const { title, body, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <ActionButton label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          <ActionButton mode="contained" label={confirmLabel} onPress={onConfirm} />
        </>
      }
    >
      <Text variant="bodyLarge">{body}</Text>
    </Dialog>
  );
}
