import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedViewpoint } from '@core/saved/records';
import { readForm, type Draft } from '@features/viewpoint/draft';
import { PositionFields } from '@features/viewpoint/PositionFields';
import { reviseEntry } from '@state/saved';
import { useSettings } from '@state/settings';

import { FormDialog } from './FormDialog';

interface Props {
  entry: SavedViewpoint;
  onClose: () => void;
}

export function PositionDialog({ entry, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const units = useSettings((settings) => settings.units);
  const [draft, setDraft] = useState<Draft>({});
  const [wasTried, setWasTried] = useState(false);
  const form = readForm(entry, draft, units);

  function save(): Promise<unknown> | null {
    setWasTried(true);
    if (!form.position) return null;
    if (!form.isChanged) return Promise.resolve();
    return reviseEntry(entry, { ...form.position, source: 'manual' });
  }

  return (
    <FormDialog
      title={t('saved.editTitle', { name: entry.name })}
      isChanged={form.isChanged}
      save={save}
      onClose={onClose}
    >
      {(submit) => (
        <PositionFields
          form={form}
          wasTried={wasTried}
          onChange={(change) => setDraft((old) => ({ ...old, ...change }))}
          onSubmit={submit}
        />
      )}
    </FormDialog>
  );
}
