import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import type { Units } from '@core/models/settings';
import { STATE_NAMES } from '@core/models/states';
import type { SavedEntry } from '@core/saved/records';
import { heightText, latLonText } from '@lib/format';
import { t as translate } from '@lib/i18n';
import { useSettings } from '@state/settings';
import { ActionButton } from '@ui/ActionButton';
import { Glyph } from '@ui/Glyph';
import { KindIcon } from '@ui/KindIcon';
import { GUTTER, TOUCH_TARGET } from '@ui/theme';

import type { EntryTask } from './EntryDialog';
import { openEntry } from './openEntry';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  entry: SavedEntry;
  onTask: (task: EntryTask) => void;
}

function detailText(entry: SavedEntry, units: Units): string {
  if (!('landmark' in entry)) {
    const height = heightText(entry.altitudeM, units);
    const altitude = translate(`viewpoint.heightOver.${entry.altitudeRef}`, { height });
    return `${latLonText(entry)} · ${altitude}`;
  }
  const { name, kind, state, elevationM } = entry.landmark;
  return [
    !entry.name.startsWith(name) && name,
    translate(`kinds.${kind}.name`),
    STATE_NAMES[state],
    elevationM !== null && heightText(elevationM, units),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The menu opens inside the card, where the keyboard and screen readers reach it next. */
export const EntryCard = memo(function EntryCard({ entry, onTask }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useSettings((settings) => settings.units);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const detail = detailText(entry, units);
  const note = 'note' in entry ? entry.note : '';
  const start = (action: EntryTask['action']) => () => onTask({ action, entry });
  return (
    <SwipeToDelete onSwipe={start('delete')}>
      {(isSwiping) => (
        <View
          testID="saved-entry"
          style={[
            styles.card,
            { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
          ]}
        >
          <View style={styles.row}>
            <Pressable
              role="button"
              aria-label={[entry.name, detail, note].filter(Boolean).join(', ')}
              onPress={() => isSwiping || void openEntry(entry)}
              style={({ pressed }) => [styles.body, pressed && styles.pressed]}
            >
              {'landmark' in entry ? (
                <KindIcon kind={entry.landmark.kind} />
              ) : (
                <Glyph name="map-marker" size={24} color={colors.primary} />
              )}
              <View style={styles.texts}>
                <Text variant="titleMedium">{entry.name}</Text>
                <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                  {detail}
                </Text>
                {note !== '' && <Text variant="bodyMedium">{note}</Text>}
              </View>
            </Pressable>
            <Pressable
              role="button"
              aria-label={t('saved.actions', { name: entry.name })}
              aria-expanded={isMenuOpen}
              onPress={() => isSwiping || setIsMenuOpen(!isMenuOpen)}
              style={({ pressed }) => [styles.more, pressed && styles.pressed]}
            >
              <Glyph
                name={isMenuOpen ? 'chevron-up' : 'dots-vertical'}
                size={24}
                color={colors.onSurfaceVariant}
              />
            </Pressable>
          </View>
          {isMenuOpen && (
            <View style={styles.menu}>
              <ActionButton
                icon="form-textbox"
                label={t('saved.rename')}
                onPress={start('rename')}
              />
              <ActionButton icon="pencil-outline" label={t('saved.edit')} onPress={start('edit')} />
              <ActionButton
                icon="delete-outline"
                label={t('common.delete')}
                onPress={start('delete')}
              />
            </View>
          )}
        </View>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: 16, borderWidth: 1 },
  row: { flexDirection: 'row' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingLeft: GUTTER,
    paddingVertical: GUTTER,
    borderRadius: 16,
    outlineOffset: -2,
  },
  texts: { flex: 1 },
  more: {
    width: TOUCH_TARGET + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    outlineOffset: -2,
  },
  pressed: { opacity: 0.6 },
  menu: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', padding: 4 },
});
