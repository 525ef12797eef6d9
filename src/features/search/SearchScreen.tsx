import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';

import { MAX_QUERY_LENGTH, isSearchable } from '@core/search/query';
import { MAX_RESULTS, type Hit } from '@core/search/search';
import { PageFrame } from '@features/shell/PageFrame';
import { closeSheet } from '@state/sheets';
import { AboveKeyboard } from '@ui/AboveKeyboard';
import { ActionButton } from '@ui/ActionButton';
import { BlankState } from '@ui/BlankState';
import { TextField } from '@ui/TextField';
import { COLUMN, GUTTER } from '@ui/theme';
import { TwoPanes } from '@ui/TwoPanes';
import { useIsWide } from '@ui/useIsWide';

import { HitRow } from './HitRow';
import { OnlinePlaces, type Asked } from './OnlinePlaces';
import { SectionTitle } from './SectionTitle';
import { useHits } from './useHits';

const renderRow: ListRenderItem<Hit> = ({ item }) => <HitRow hit={item} />;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [query, setQuery] = useState('');
  const [asked, setAsked] = useState<Asked>(null);
  const { hits, failure, retry } = useHits(query);
  const isTooLong = query.length > MAX_QUERY_LENGTH;
  // An address may be in any script, which the names are not.
  const onlineQuery = !isTooLong && query.trim().length > 1 ? query.trim() : null;

  function blank(): ReactElement | null {
    if (failure !== null) {
      return (
        <BlankState
          icon="alert-circle-outline"
          title={t('search.failed')}
          hint={t('shell.dataFailed', { reason: failure })}
        >
          <ActionButton mode="contained" label={t('common.retry')} onPress={retry} />
        </BlankState>
      );
    }
    if (onlineQuery === null) {
      return <BlankState icon="magnify" title={t('search.start')} hint={t('search.startHint')} />;
    }
    if (hits === null && isSearchable(query)) return null;
    return <BlankState icon="magnify-close" title={t('search.none')} hint={t('search.noneHint')} />;
  }

  const count = hits?.length ?? 0;
  const online = <OnlinePlaces query={onlineQuery} asked={asked} setAsked={setAsked} />;
  const header = (
    <View>
      {!isWide && online}
      {count > 0 && (
        <SectionTitle text={t(count < MAX_RESULTS ? 'search.count' : 'search.best', { count })} />
      )}
    </View>
  );

  const field = (
    <TextField
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      clearButtonMode="while-editing"
      inputMode="search"
      enterKeyHint="search"
      // Only a narrow window needs the keyboard out of the way.
      blurOnSubmit={!isWide}
      label={t('search.field')}
      error={isTooLong ? t('search.tooLong', { limit: MAX_QUERY_LENGTH }) : undefined}
      value={query}
      onChangeText={(text) => {
        setQuery(text);
        closeSheet();
      }}
      style={styles.field}
    />
  );
  const list = (
    <FlatList
      data={hits}
      renderItem={renderRow}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={blank()}
      contentContainerStyle={styles.list}
    />
  );

  return (
    <PageFrame title={t('screens.search')}>
      <AboveKeyboard>
        {isWide ? (
          <TwoPanes
            side={
              <>
                {field}
                {online}
              </>
            }
          >
            {list}
          </TwoPanes>
        ) : (
          <>
            {field}
            {list}
          </>
        )}
      </AboveKeyboard>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  field: { ...COLUMN, padding: GUTTER, paddingBottom: 4 },
  list: { ...COLUMN, flexGrow: 1, paddingTop: 4 },
});
