import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { greatCircleM } from '@core/geo/sphere';
import {
  PlacesError,
  hasPlacesService,
  searchPlaces,
  useIsOffline,
  type OnlinePlace,
} from '@data/places';
import { distanceText } from '@lib/format';
import { useSettings } from '@state/settings';
import { showToast } from '@state/toast';
import { setManualViewpoint, useViewpoint } from '@state/viewpoint';
import { ActionButton } from '@ui/ActionButton';
import { Glyph } from '@ui/Glyph';
import { PlaceRow } from '@ui/PlaceRow';
import { GUTTER } from '@ui/theme';

import { leaveSearchFor } from './leaveSearch';
import { SectionTitle } from './SectionTitle';

/** `places` is null until the reply comes. */
export type Asked = { query: string; places: OnlinePlace[] | null } | null;

interface Props {
  /** Null while there is nothing to search for. */
  query: string | null;
  /** Kept by the screen, since turning a phone moves this section. */
  asked: Asked;
  setAsked: Dispatch<SetStateAction<Asked>>;
}

export function OnlinePlaces({ query, asked, setAsked }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const places = asked?.query === query ? asked.places : undefined;
  const isBusy = places === null;

  async function ask(text: string): Promise<void> {
    // The keyboard would cover the places, or the toast.
    Keyboard.dismiss();
    const pending = { query: text, places: null };
    setAsked(pending);
    const found = await searchPlaces(text).catch((error: unknown) => {
      const fault = error instanceof PlacesError ? error.fault : 'unreachable';
      showToast(t('search.online.failed', { reason: t(`search.online.faults.${fault}`) }));
      return null;
    });
    setAsked((latest) => (latest === pending ? found && { query: text, places: found } : latest));
  }

  const obstacle = isOffline ? 'offline' : hasPlacesService() ? null : 'unset';
  return (
    <View>
      <View style={styles.ask}>
        <ActionButton
          mode="outlined"
          icon={isOffline ? 'cloud-off-outline' : 'web'}
          label={t('search.online.ask')}
          disabled={obstacle !== null || query === null}
          onPress={() => query !== null && !isBusy && void ask(query)}
        />
        <Text
          variant="bodySmall"
          role="status"
          style={[styles.note, { color: colors.onSurfaceVariant }]}
        >
          {t(`search.online.${obstacle ?? (isBusy ? 'busy' : 'privacy')}`)}
        </Text>
      </View>
      {places && !isOffline && (
        <View>
          <SectionTitle text={t('search.online.title')} />
          {places.length === 0 && (
            <Text variant="bodyMedium" style={styles.none}>
              {t('search.online.none')}
            </Text>
          )}
          {places.map((place, index) => (
            <OnlineRow key={index} place={place} />
          ))}
        </View>
      )}
    </View>
  );
}

function OnlineRow({ place }: { place: OnlinePlace }): ReactElement {
  const { label, category, lat, lon } = place;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useSettings((settings) => settings.units);
  const distance = useViewpoint(({ active }) => distanceText(greatCircleM(active, place), units));

  function goThere(): void {
    setManualViewpoint({ lat, lon, altitudeM: 0, altitudeRef: 'agl' }, { source: 'search' });
    leaveSearchFor(label);
  }

  return (
    <PlaceRow
      icon={<Glyph name="map-marker-outline" size={24} color={colors.secondary} />}
      name={label}
      details={category.charAt(0).toUpperCase() + category.slice(1)}
      distance={distance}
      spoken={t('search.online.spoken', { label, distance })}
      onPress={goThere}
    />
  );
}

const styles = StyleSheet.create({
  ask: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GUTTER,
    rowGap: 4,
    paddingHorizontal: GUTTER,
  },
  note: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  none: { paddingHorizontal: 16, paddingVertical: 8 },
});
