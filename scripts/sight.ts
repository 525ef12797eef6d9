import { openPackFolder } from './packFolder';
import { sightCommand } from './sightCommand';

sightCommand(process.argv.slice(2), openPackFolder).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
