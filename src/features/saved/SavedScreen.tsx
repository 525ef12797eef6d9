import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { TabFrame } from '@features/shell/TabFrame';
import { restoreSaved, useSaved } from '@state/saved';
import { ActionButton } from '@ui/ActionButton';
import { BlankState } from '@ui/BlankState';
import { Notice } from '@ui/Notice';
import { COLUMN_WIDTH, GUTTER } from '@ui/theme';

import { EntryCard } from './EntryCard';
import { EntryDialog, type EntryTask } from './EntryDialog';

function UnreadNotices(): ReactElement {
  const { t } = useTranslation();
  const unread = useSaved((state) => state.unread);
  return (
    <>
      {(['damaged', 'newer'] as const)
        .filter((fault) => unread[fault] > 0)
        .map((fault) => (
          <View key={fault} style={[styles.column, styles.notice]}>
            <Notice text={t(`saved.unread.${fault}`, { count: unread[fault] })} />
          </View>
        ))}
    </>
  );
}

function Entries({ onTask }: { onTask: (task: EntryTask) => void }): ReactElement {
  const { t } = useTranslation();
  const status = useSaved((state) => state.status);
  const entries = useSaved((state) => state.entries);
  if (status === 'loading') {
    return <ActivityIndicator accessibilityLabel={t('saved.loading')} style={styles.fill} />;
  }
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
  if (entries.length === 0) {
    return (
      <BlankState icon="bookmark-outline" title={t('saved.empty')} hint={t('saved.emptyHint')} />
    );
  }
  return (
    <FlatList
      testID="saved-list"
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <EntryCard entry={item} onTask={onTask} />}
      // Each card has gestures of its own, so few are kept beyond the screen.
      windowSize={5}
      maxToRenderPerBatch={3}
      contentContainerStyle={[styles.column, styles.list]}
    />
  );
}

export function SavedScreen(): ReactElement {
  const [task, setTask] = useState<EntryTask | null>(null);
  return (
    <TabFrame>
      <UnreadNotices />
      <Entries onTask={setTask} />
      {task && <EntryDialog {...task} onClose={() => setTask(null)} />}
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', padding: GUTTER },
  notice: { paddingBottom: 0 },
  list: { gap: 8 },
});
