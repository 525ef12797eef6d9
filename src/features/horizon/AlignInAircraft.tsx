import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { readHeadingDeg } from '@core/geo/typedHeading';
import { compassPoints } from '@lib/format';
import { alignCentreTo, alignToWindow } from '@state/compass';
import { useViewpoint } from '@state/viewpoint';
import { ActionButton } from '@ui/ActionButton';
import { TextField } from '@ui/TextField';

/** For a compass that is wrong all flight: the heading comes from the GPS track, or is typed. */
export function AlignInAircraft({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasTrack = useViewpoint(({ trackDeg }) => trackDeg !== null);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  const setHeading = (): void => {
    const headingDeg = readHeadingDeg(typed, compassPoints());
    if (headingDeg === null) return setError(t('horizon.align.badHeading'));
    alignCentreTo(headingDeg);
    onDone();
  };

  return (
    <>
      <Text variant="bodyMedium">{t(`horizon.align.${hasTrack ? 'windowHint' : 'noTrack'}`)}</Text>
      <View style={styles.row}>
        {(['left', 'right'] as const).map((side) => (
          <ActionButton
            key={side}
            mode="outlined"
            label={t(`horizon.align.${side}Window`)}
            disabled={!hasTrack}
            onPress={() => {
              alignToWindow(side);
              onDone();
            }}
            style={styles.grow}
          />
        ))}
      </View>
      <View style={styles.row}>
        <TextField
          label={t('horizon.align.typed')}
          value={typed}
          error={error}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={setTyped}
          onSubmitEditing={setHeading}
          style={styles.field}
        />
        <ActionButton mode="contained" label={t('horizon.align.setHeading')} onPress={setHeading} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: 8 },
  grow: { flexGrow: 1 },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
