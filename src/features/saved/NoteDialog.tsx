import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { lengthOf, MAX_NOTE_LENGTH } from '@core/saved/names';
import type { SavedLandmark } from '@core/saved/records';
import { reviseEntry } from '@state/saved';
import { TextField } from '@ui/TextField';

import { FormDialog } from './FormDialog';

interface Props {
  entry: SavedLandmark;
  onClose: () => void;
}

export function NoteDialog({ entry, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(entry.note);
  const note = text.trim();
  const count = { length: lengthOf(note), limit: MAX_NOTE_LENGTH };
  // No `maxLength`, which would cut a pasted note without a word.
  const isTooLong = count.length > count.limit;
  return (
    <FormDialog
      title={t('saved.editTitle', { name: entry.name })}
      isChanged={note !== entry.note}
      save={() => (isTooLong ? null : reviseEntry(entry, { note }))}
      onClose={onClose}
    >
      {() => (
        <TextField
          autoFocus
          multiline
          label={t('saved.note')}
          value={text}
          hint={t('saved.noteCount', count)}
          error={isTooLong ? t('saved.noteTooLong', count) : undefined}
          onChangeText={setText}
        />
      )}
    </FormDialog>
  );
}
