import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { AREA_ZOOMS, boxAround, boxInWindow } from '@core/map/area';
import {
  AREA_TILE_LIMIT,
  TYPICAL_TILE_BYTES,
  closestZoomWithin,
  countTiles,
} from '@core/map/tiles';
import { MAX_NAME_LENGTH, nameFault } from '@core/saved/names';
import { useRadiusChoices } from '@features/nearby/RadiusChoice';
import { latLonText, numberText } from '@lib/format';
import { addArea } from '@state/mapAreas';
import { useMapFocus } from '@state/mapFocus';
import { useSettings } from '@state/settings';
import { writeFailureText } from '@state/storageTrouble';
import { useViewpoint } from '@state/viewpoint';
import { ActionButton } from '@ui/ActionButton';
import { ChoiceRow } from '@ui/ChoiceRow';
import { Dialog } from '@ui/Dialog';
import { ErrorText } from '@ui/ErrorText';
import { TextField } from '@ui/TextField';

import { extentText, sizeText } from './areaText';
import { ZoomStepper } from './ZoomStepper';

/** The closest zoom starts at what keeps a download modest. */
const SUGGESTED_TILES = 600;

interface Props {
  /** Kept by the caller, so that closing the dialog loses no typing. */
  name: string;
  onNameChange: (name: string) => void;
  onClose: () => void;
}

export function NewAreaDialog({ name, onNameChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const quiet = { color: useTheme().colors.onSurfaceVariant };
  const units = useSettings((settings) => settings.units);
  const radii = useRadiusChoices();
  const viewpoint = useViewpoint((state) => state.active);
  const lastView = useMapFocus((focus) => focus.lastView);
  const [source, setSource] = useState<'viewpoint' | 'lastView'>('viewpoint');
  const [radiusKm, setRadiusKm] = useState<number>(25);
  const [chosenZooms, setZooms] = useState<{ minZoom: number; maxZoom: number } | null>(null);
  const [step, setStep] = useState<'editing' | 'refused' | 'adding'>('editing');
  const [failure, setFailure] = useState<string | null>(null);

  const view = source === 'lastView' ? lastView : null;
  const bbox = view ? boxInWindow(view) : boxAround(viewpoint, radiusKm * 1000);
  const { minZoom, maxZoom } = chosenZooms ?? {
    minZoom: AREA_ZOOMS.min,
    maxZoom: closestZoomWithin(bbox, SUGGESTED_TILES),
  };
  const extent = { bbox, minZoom, maxZoom };
  const count = countTiles(extent);
  const isOverLimit = count > AREA_TILE_LIMIT;
  const figures = { tiles: numberText(count), limit: numberText(AREA_TILE_LIMIT) };
  const fault = nameFault(name);
  const showsFault = fault && (step === 'refused' || fault === 'tooLong');

  function submit(): void {
    if (fault) return setStep('refused');
    setStep('adding');
    addArea(name, extent).then(
      () => {
        onNameChange('');
        onClose();
      },
      (error: unknown) => {
        setStep('editing');
        setFailure(writeFailureText(error));
      },
    );
  }

  return (
    <Dialog
      title={t('areas.newArea')}
      onDismiss={onClose}
      actions={
        <>
          <ActionButton label={t('common.cancel')} onPress={onClose} />
          <ActionButton
            mode="contained"
            label={t('areas.download')}
            disabled={isOverLimit || step === 'adding'}
            onPress={submit}
          />
        </>
      }
    >
      <TextField
        label={t('areas.name')}
        value={name}
        error={showsFault ? t(`saved.nameFaults.${fault}`, { limit: MAX_NAME_LENGTH }) : undefined}
        returnKeyType="done"
        onChangeText={onNameChange}
      />
      {lastView && (
        <ChoiceRow
          label={t('areas.extent')}
          value={source}
          choices={(['viewpoint', 'lastView'] as const).map((value) => ({
            value,
            label: t(`areas.sources.${value}`),
          }))}
          onChange={setSource}
        />
      )}
      {!view && (
        <ChoiceRow
          label={t('areas.radius', { place: latLonText(viewpoint) })}
          value={radiusKm}
          choices={radii}
          onChange={setRadiusKm}
        />
      )}
      <View>
        <ZoomStepper
          name={t('areas.minZoom')}
          zoom={minZoom}
          onChange={(zoom) => setZooms({ minZoom: zoom, maxZoom: Math.max(zoom, maxZoom) })}
        />
        <ZoomStepper
          name={t('areas.maxZoom')}
          zoom={maxZoom}
          onChange={(zoom) => setZooms({ minZoom: Math.min(zoom, minZoom), maxZoom: zoom })}
        />
        <Text variant="bodySmall" style={quiet}>
          {t('areas.zoomHint')}
        </Text>
      </View>
      <View>
        <Text variant="labelLarge">{extentText(extent, units)}</Text>
        {isOverLimit ? (
          <ErrorText text={t('areas.overLimit', figures)} />
        ) : (
          <Text variant="bodyMedium">
            {t('areas.estimate', { ...figures, size: sizeText(count * TYPICAL_TILE_BYTES) })}
          </Text>
        )}
      </View>
      <Text variant="bodySmall" style={quiet}>
        {t('areas.privacy')}
      </Text>
      {failure && <ErrorText text={failure} />}
    </Dialog>
  );
}
