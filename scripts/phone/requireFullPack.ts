import { openPackFolder } from '../packFolder';

// The starter pack is a sample, and its terrain grid may not be redistributed in a release.
async function main(): Promise<void> {
  const { info } = await openPackFolder();
  if (info.edition !== 'full') {
    throw new Error('A release cannot ship the starter pack. Run "npm run data" first.');
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
