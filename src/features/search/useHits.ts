import { useEffect, useState } from 'react';

import { isSearchable } from '@core/search/query';
import { searchNames, type Hit } from '@core/search/search';
import { startJob } from '@core/work/startJob';
import { loadPack } from '@data/pack';
import { failureReason } from '@lib/failureReason';
import { useViewpoint } from '@state/viewpoint';

interface Answer {
  /** Null until a search has finished. */
  hits: Hit[] | null;
  /** Why the index could not be read. */
  failure: string | null;
}

const NO_ANSWER: Answer = { hits: null, failure: null };

/** The last answer stays until the next is ready, so the list doesn't blink between keystrokes. */
export function useHits(query: string): Answer & { retry: () => void } {
  // A search follows the viewpoint in steps of about 100 m, and not each GPS fix.
  const area = useViewpoint(({ active }) => `${active.lat.toFixed(3)} ${active.lon.toFixed(3)}`);
  const [answer, setAnswer] = useState(NO_ANSWER);
  const [attempt, setAttempt] = useState(0);
  const isWanted = isSearchable(query);
  if (!isWanted && answer !== NO_ANSWER) setAnswer(NO_ANSWER);

  useEffect(() => {
    if (!isWanted) return;
    const from = useViewpoint.getState().active;
    return startJob(
      loadPack().then((pack) => searchNames(pack, query, from)),
      (hits) => setAnswer({ hits, failure: null }),
      (error) => setAnswer({ hits: null, failure: failureReason(error) }),
    );
  }, [query, isWanted, area, attempt]);

  return { ...answer, retry: () => setAttempt(attempt + 1) };
}
