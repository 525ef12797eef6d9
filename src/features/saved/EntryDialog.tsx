import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedEntry } from '@core/saved/records';
import { deleteEntry, reviseEntry } from '@state/saved';
import { ConfirmDialog } from '@ui/ConfirmDialog';

import { EntryNamePrompt } from './EntryNamePrompt';
import { NoteDialog } from './NoteDialog';
import { PositionDialog } from './PositionDialog';

export interface EntryTask {
  action: 'rename' | 'edit' | 'delete';
  entry: SavedEntry;
}

/** The dialog for one of a card's actions. */
export function EntryDialog(props: EntryTask & { onClose: () => void }): ReactElement {
  const { action, entry, onClose } = props;
  const { t } = useTranslation();
  if (action === 'rename') {
    return (
      <EntryNamePrompt
        title={t('saved.rename')}
        initialName={entry.name}
        save={(name) => reviseEntry(entry, { name })}
        onClose={onClose}
      />
    );
  }
  if (action === 'edit') {
    return 'landmark' in entry ? (
      <NoteDialog entry={entry} onClose={onClose} />
    ) : (
      <PositionDialog entry={entry} onClose={onClose} />
    );
  }
  return (
    <ConfirmDialog
      title={t('saved.deleteTitle', { name: entry.name })}
      body={t('landmark' in entry ? 'saved.deleteLandmark' : 'saved.deleteViewpoint')}
      confirmLabel={t('common.delete')}
      onConfirm={() => {
        onClose();
        void deleteEntry(entry);
      }}
      onCancel={onClose}
    />
  );
}
