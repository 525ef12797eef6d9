import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { TabFrame } from '@features/shell/TabFrame';
import { restoreSaved, useSaved } from '@state/saved';
import { ActionButton } from '@ui/ActionButton';
import { BlankState } from '@ui/BlankState';
import { Notice } from '@ui/Notice';
import { COLUMN, GUTTER } from '@ui/theme';

import { EntryCard } from './EntryCard';
import { EntryDialog, type EntryTask } from './EntryDialog';

function UnreadNotices(): ReactElement {
  const { t } = useTranslation();
  const unread = useSaved((state) => state.unread);
  return (
    <View style={styles.notices}>
      {(['damaged', 'newer'] as const)
        .filter((fault) => unread[fault] > 0)
        .map((fault) => (
          <Notice key={fault} text={t(`saved.unread.${fault}`, { count: unread[fault] })} />
        ))}
    </View>
  );
}

function NoEntries(): ReactElement {
  const { t } = useTranslation();
  const status = useSaved((state) => state.status);
  if (status === 'loading') return <Notice text={t('saved.loading')} />;
  if (status === 'failed') {
    return (
      <BlankState
        icon="alert-circle-outline"
        title={t('saved.failed')}
        hint={t('saved.failedHint')}
      >
        <ActionButton
          mode="contained"
          label={t('common.retry')}
          onPress={() => void restoreSaved()}
        />
      </BlankState>
    );
  }
  return (
    <BlankState icon="bookmark-outline" title={t('saved.empty')} hint={t('saved.emptyHint')} />
  );
}

export function SavedScreen(): ReactElement {
  const entries = useSaved((state) => state.entries);
  const [task, setTask] = useState<EntryTask | null>(null);
  return (
    <TabFrame>
      <FlatList
        testID="saved-list"
        data={entries}
        renderItem={({ item }) => <EntryCard entry={item} onTask={setTask} />}
        // Each card has a gesture of its own, so few are kept beyond the screen.
        windowSize={5}
        maxToRenderPerBatch={3}
        ListHeaderComponent={UnreadNotices}
        ListEmptyComponent={NoEntries}
        contentContainerStyle={styles.list}
      />
      {task && <EntryDialog {...task} onClose={() => setTask(null)} />}
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  list: { ...COLUMN, flexGrow: 1, gap: 8, padding: GUTTER },
  notices: { gap: 8 },
});
