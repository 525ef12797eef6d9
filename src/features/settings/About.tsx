import Constants from 'expo-constants';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { LANDMARK_KINDS } from '@core/models/landmark';
import { STATE_NAMES } from '@core/models/states';
import type { PackInfo } from '@core/pack/reader';
import { loadPack } from '@data/pack';
import { failureReason } from '@lib/failureReason';
import { numberText } from '@lib/format';

import { Section } from './Section';

function Fact({ title, text }: { title: string; text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <Text variant="labelLarge">{title}</Text>
      <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
        {text}
      </Text>
    </View>
  );
}

function PackFact(): ReactElement | null {
  const { t } = useTranslation();
  const [info, setInfo] = useState<PackInfo | Error | null>(null);
  useEffect(() => void loadPack().then((pack) => setInfo(pack.info), setInfo), []);

  if (info === null) return null;
  if (info instanceof Error) {
    const text = t('shell.dataFailed', { reason: failureReason(info) });
    return <Fact title={t('settings.pack.title')} text={text} />;
  }
  const { edition, counts, statesLackingCurrent } = info;
  const total = LANDMARK_KINDS.reduce((sum, kind) => sum + counts[kind], 0);
  const byKind = LANDMARK_KINDS.map((kind) =>
    t('settings.pack.count', { kind: t(`kinds.${kind}.plural`), value: numberText(counts[kind]) }),
  );
  const lines = [byKind.join(' · ')];
  // The starter pack is built without any of the state files.
  if (edition === 'full' && statesLackingCurrent.length > 0) {
    const states = statesLackingCurrent.map((code) => STATE_NAMES[code] ?? code).join(', ');
    lines.push(t('settings.pack.older', { states }));
  }
  return (
    <Fact
      title={t(`settings.pack.${edition}`, { total: numberText(total) })}
      text={lines.join('\n')}
    />
  );
}

export function About(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('settings.about')}>
        <Fact
          title={t('common.appName')}
          text={t('settings.version', { version: Constants.expoConfig?.version })}
        />
        <PackFact />
        <Fact title={t('settings.privacy')} text={t('settings.promise')} />
      </Section>
      <Section title={t('credits.title')}>
        {t('credits.sources', { returnObjects: true }).map(({ what, who }) => (
          <Fact key={what} title={what} text={who} />
        ))}
      </Section>
    </>
  );
}
