import { spawnSync } from 'node:child_process';

import { finishOfflineEdition } from './offlineEdition';

import { ensurePack } from '../data/ensurePack';

/** Bundles the app for the browser into `folder`, with no network and no telemetry. */
export async function exportSite(
  folder: string,
  settings: Record<string, string> = {},
): Promise<void> {
  await ensurePack();
  const expo = ['--require', require.resolve('./noLanProbe.cjs'), require.resolve('expo/bin/cli')];
  const { status } = spawnSync(
    process.execPath,
    [...expo, 'export', '--platform', 'web', '--output-dir', folder],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
    },
  );
  if (status !== 0) throw new Error('The web export failed; its reason is above.');
  await finishOfflineEdition(folder);
}
