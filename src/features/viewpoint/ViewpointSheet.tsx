import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Position } from '@core/models/position';
import type { SavedViewpoint } from '@core/saved/records';
import { EntryNamePrompt } from '@features/saved/EntryNamePrompt';
import { saveViewpoint } from '@state/saved';
import { closeSheet } from '@state/sheets';
import { followGps, setManualViewpoint, useViewpoint } from '@state/viewpoint';
import { AboveKeyboard } from '@ui/AboveKeyboard';
import { ActionButton } from '@ui/ActionButton';
import { ChoiceRow } from '@ui/ChoiceRow';
import { ConfirmDialog } from '@ui/ConfirmDialog';
import { Sheet } from '@ui/Sheet';

import { PositionFields } from './PositionFields';
import { clearDraft, useSheetForm } from './useSheetForm';

function finish(): void {
  clearDraft();
  closeSheet();
}

function switchToGps(): void {
  clearDraft();
  followGps();
}

export function ViewpointSheet(): ReactElement {
  const { t } = useTranslation();
  const { form, change } = useSheetForm();
  const { position, isChanged } = form;
  const location = useViewpoint((state) => state.location);
  const followsGps = useViewpoint((state) => state.wantsGps) && location !== 'denied';
  const [wasTried, setWasTried] = useState(false);
  const [naming, setNaming] = useState<Position | null>(null);
  const [onDiscard, setOnDiscard] = useState<(() => void) | null>(null);
  const mode = followsGps && !isChanged ? 'gps' : 'manual';
  const status = location === 'fixed' || location === 'unasked' ? null : location;

  function afterAsking(action: () => void): void {
    if (isChanged) setOnDiscard(() => action);
    else action();
  }

  function chooseMode(chosen: typeof mode): void {
    if (chosen === 'gps') afterAsking(switchToGps);
    else if (mode === 'gps' && position) setManualViewpoint(position, { jump: false });
  }

  function apply(): void {
    setWasTried(true);
    if (!position) return;
    if (isChanged) setManualViewpoint(position);
    finish();
  }

  function askName(): void {
    setWasTried(true);
    setNaming(position);
  }

  async function save(name: string, place: Position): Promise<SavedViewpoint> {
    const { active, manualSource } = useViewpoint.getState();
    const source = isChanged ? 'manual' : active.mode === 'gps' ? 'gps' : manualSource;
    const entry = await saveViewpoint(name, place, source);
    if (isChanged) setManualViewpoint(place);
    finish();
    return entry;
  }

  return (
    <AboveKeyboard>
      <Sheet title={t('viewpoint.title')} onClose={() => afterAsking(finish)}>
        <ChoiceRow
          hideLabel
          label={t('viewpoint.mode')}
          value={mode}
          choices={(['gps', 'manual'] as const).map((value) => ({
            value,
            label: t(`viewpoint.bar.${value}`),
          }))}
          onChange={chooseMode}
        />
        {status && (
          <Text variant="bodyMedium" role="status">
            {t(`viewpoint.status.${status}`)}
          </Text>
        )}
        <PositionFields form={form} wasTried={wasTried} onChange={change} onSubmit={apply} />
        <View style={styles.actions}>
          <ActionButton
            mode="outlined"
            label={t('viewpoint.save')}
            onPress={askName}
            style={styles.action}
          />
          <ActionButton
            mode="contained"
            label={t('viewpoint.apply')}
            onPress={apply}
            style={styles.action}
          />
        </View>
      </Sheet>
      {naming && (
        <EntryNamePrompt
          title={t('viewpoint.save')}
          save={(name) => save(name, naming)}
          onClose={() => setNaming(null)}
        />
      )}
      {onDiscard && (
        <ConfirmDialog
          title={t('saved.discard.title')}
          body={t('saved.discard.body')}
          confirmLabel={t('saved.discard.confirm')}
          cancelLabel={t('saved.discard.cancel')}
          onConfirm={() => {
            setOnDiscard(null);
            onDiscard();
          }}
          onCancel={() => setOnDiscard(null)}
        />
      )}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
