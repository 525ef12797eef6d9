import { oneAtATime } from './oneAtATime';

it('starts each piece of work after the one before, even if that one failed', async () => {
  const inTurn = oneAtATime();
  const log = [];
  const slow = inTurn(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    log.push('slow');
    throw new Error('refused');
  });
  const quick = inTurn(async () => log.push('quick'));
  await expect(slow).rejects.toThrow('refused');
  await quick;
  expect(log).toEqual(['slow', 'quick']);
});
