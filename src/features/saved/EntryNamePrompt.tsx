import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH, nameFault } from '@core/saved/names';
import type { SavedEntry } from '@core/saved/records';
import { showToast } from '@state/toast';
import { TextField } from '@ui/TextField';

import { FormDialog } from './FormDialog';

interface Props {
  title: string;
  initialName?: string;
  save: (name: string) => Promise<SavedEntry>;
  onClose: () => void;
}

export function EntryNamePrompt({ title, initialName = '', save, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [wasTried, setWasTried] = useState(false);
  const fault = nameFault(name);
  const shownFault = wasTried || fault === 'tooLong' ? fault : null;

  function saveName(): Promise<void> | null {
    setWasTried(true);
    // The toast gives the name as stored, which may have gained a number.
    return fault
      ? null
      : save(name).then((entry) => showToast(t('saved.done', { name: entry.name })));
  }

  return (
    <FormDialog title={title} isChanged={name !== initialName} save={saveName} onClose={onClose}>
      {(submit) => (
        <TextField
          autoFocus
          selectTextOnFocus
          label={t('saved.name')}
          value={name}
          error={
            shownFault ? t(`saved.nameFaults.${shownFault}`, { limit: MAX_NAME_LENGTH }) : undefined
          }
          returnKeyType="done"
          onChangeText={setName}
          onSubmitEditing={submit}
        />
      )}
    </FormDialog>
  );
}
