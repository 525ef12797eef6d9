import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SizePx } from '@core/view/projection';
import { TabFrame } from '@features/shell/TabFrame';
import { useIsShown } from '@features/shell/useIsShown';
import { ActionButton } from '@ui/ActionButton';
import { BlankState } from '@ui/BlankState';

import { TerrainView } from './TerrainView';

export function TerrainScreen(): ReactElement {
  const { t } = useTranslation();
  const isShown = useIsShown();
  const [size, setSize] = useState<SizePx | null>(null);
  const [hasFailed, setFailed] = useState(false);
  return (
    <TabFrame>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) => {
          // A hidden tab measures as empty.
          if (layout.width && layout.height)
            setSize({ widthPx: layout.width, heightPx: layout.height });
        }}
      >
        {hasFailed ? (
          <BlankState
            icon="image-filter-hdr"
            title={t('terrain.noGl')}
            hint={t('terrain.noGlHint')}
          >
            <ActionButton
              mode="contained"
              label={t('screens.look')}
              onPress={() => router.push('/look')}
            />
            <ActionButton label={t('common.retry')} onPress={() => setFailed(false)} />
          </BlankState>
        ) : (
          // Leaving the tab unmounts the view, which frees its GPU memory.
          isShown && size && <TerrainView size={size} onFail={() => setFailed(true)} />
        )}
      </View>
    </TabFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
