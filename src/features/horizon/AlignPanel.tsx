import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { wrap180 } from '@core/geo/angles';
import { CAMERA_FOV_DEG } from '@core/models/settings';
import { useSighting } from '@features/landmark/useSighting';
import { degreesText } from '@lib/format';
import { resetAlignment } from '@state/compass';
import { useSettings } from '@state/settings';
import { useSheets } from '@state/sheets';
import { AboveKeyboard } from '@ui/AboveKeyboard';
import { ActionButton } from '@ui/ActionButton';
import { ChoiceRow } from '@ui/ChoiceRow';
import { Sheet } from '@ui/Sheet';
import { useFontScale } from '@ui/textScale';
import { useIsWide } from '@ui/useIsWide';

import { AlignInAircraft } from './AlignInAircraft';
import { Crosshair } from './Crosshair';
import type { PoseFeed } from './poseFeed';
import type { Steering } from './steering';
import { SteeringPad } from './SteeringPad';

interface Props {
  feed: PoseFeed;
  steering: Steering;
  /** Ends Hold, before a change that a held picture cannot show. */
  onResume: () => void;
  onClose: () => void;
}

const METHODS = ['outline', 'landmark', 'aircraft'] as const;

/** Beside its control while a few words fit on a line, and otherwise above it. */
function Hint({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.hint, { flexBasis: 110 * useFontScale() }]}>{children}</View>;
}

function ByOutline({ steering }: Props): ReactElement {
  const { t } = useTranslation();
  const fovDeg = useSettings((settings) => settings.cameraFovDeg);
  return (
    <View style={styles.row}>
      <Hint>
        <Text variant="bodyMedium">{t('horizon.align.outlineHint')}</Text>
        <Text variant="labelLarge">
          {t('horizon.align.fieldOfView', { angle: degreesText(fovDeg) })}
        </Text>
      </Hint>
      <SteeringPad steering={steering} mode="align" />
    </View>
  );
}

function ByLandmark({ feed, steering, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const sighting = useSighting(useSheets((sheets) => sheets.selected));
  if (!sighting) return <Text variant="bodyMedium">{t('horizon.align.chooseHint')}</Text>;
  const confirm = (): void => {
    const { pose } = feed.store.getState();
    if (!pose) return;
    const { bearingDeg, elevationAngleDeg } = sighting;
    steering.turnBy(wrap180(bearingDeg - pose.headingDeg), elevationAngleDeg - pose.pitchDeg);
    onClose();
  };
  return (
    <View style={styles.row}>
      <Hint>
        <Text variant="bodyMedium">
          {t('horizon.align.aimHint', { name: sighting.landmark.name })}
        </Text>
      </Hint>
      <ActionButton mode="contained" label={t('horizon.align.confirm')} onPress={confirm} />
    </View>
  );
}

/** Corrects the compass against what the user sees. It stays clear of what is aimed at. */
export function AlignPanel(props: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [method, setMethod] = useState<(typeof METHODS)[number]>('outline');
  const choose = (chosen: typeof method): void => {
    if (chosen === 'aircraft') props.onResume();
    setMethod(chosen);
  };
  const reset = (): void => {
    props.onResume();
    resetAlignment();
    if (method === 'outline') props.steering.setFovDeg(CAMERA_FOV_DEG.usual);
  };
  return (
    <>
      {method !== 'outline' && <Crosshair />}
      <AboveKeyboard>
        <Sheet
          title={t('horizon.align.title')}
          action={<ActionButton label={t('horizon.align.reset')} onPress={reset} />}
          onClose={props.onClose}
          style={isWide ? styles.beside : method !== 'aircraft' && styles.below}
        >
          <ChoiceRow
            label={t('horizon.align.method')}
            hideLabel
            value={method}
            choices={METHODS.map((value) => ({ value, label: t(`horizon.align.${value}`) }))}
            onChange={choose}
          />
          {method === 'outline' && <ByOutline {...props} />}
          {method === 'landmark' && <ByLandmark {...props} />}
          {method === 'aircraft' && <AlignInAircraft onDone={props.onClose} />}
        </Sheet>
      </AboveKeyboard>
    </>
  );
}

const styles = StyleSheet.create({
  below: { maxHeight: '46%' },
  beside: { maxWidth: '44%', maxHeight: '84%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  hint: { flexGrow: 1, flexShrink: 1, gap: 4 },
});
