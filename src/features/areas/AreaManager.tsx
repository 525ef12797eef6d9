import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { mapboxToken } from '@data/mapAreas/mapbox';
import { useFreshAreas, useMapAreas } from '@state/mapAreas';
import { ActionButton } from '@ui/ActionButton';
import { GUTTER } from '@ui/theme';

import { AreaRow } from './AreaRow';
import { NewAreaDialog } from './NewAreaDialog';

/** The body of Settings' "Download offline map area" section. */
export function AreaManager(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useFreshAreas();
  const areas = useMapAreas((state) => state.areas);
  const [isAdding, setIsAdding] = useState(false);
  const [name, setName] = useState('');
  const hasToken = mapboxToken() !== '';
  return (
    <View style={styles.section}>
      <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
        {t('areas.intro')}
      </Text>
      {areas.map((area) => (
        <AreaRow key={area.id} area={area} canRetry={hasToken} />
      ))}
      {hasToken ? (
        <ActionButton
          mode="outlined"
          icon="download"
          label={t('areas.newArea')}
          onPress={() => setIsAdding(true)}
          style={styles.add}
        />
      ) : (
        <Text variant="bodyMedium">{t('areas.needsToken')}</Text>
      )}
      {isAdding && (
        <NewAreaDialog name={name} onNameChange={setName} onClose={() => setIsAdding(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: GUTTER }, add: { alignSelf: 'flex-start' } });
