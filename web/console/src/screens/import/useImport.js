import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshAll, useClock } from '../../api/queries.js';
import { sendFile } from './import-calls.js';
import { useWaitingRows } from './waiting-rows.js';

/** One file on its way in: its preview under the planner's choices, then its import. */
export function useImport(file, date) {
  const clock = useClock();
  const waiting = useWaitingRows();
  const [choices, setChoices] = useState({});
  const [progress, setProgress] = useState(null);
  const send = (options) => {
    setProgress(null);
    return sendFile(file.bytes, { date, choices, onProgress: setProgress, ...options });
  };

  const preview = useQuery({
    queryKey: ['import', file.id, date, choices],
    queryFn: ({ signal }) => send({ preview: true, signal }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: 'static',
    gcTime: 0,
  });
  const store = useMutation({ mutationFn: importFile, onSettled: refreshAll });

  /** Gives the result with the `dates` that its orders are on. */
  async function importFile() {
    const result = await send();
    const sound = result.rows.filter(({ status }) => status !== 'refused');
    const starts = new Set(sound.flatMap(({ order }) => order.windowStart ?? []));
    const dates = new Map([...starts].map((start) => [start, clock.dateOf(start)]));
    waiting.add(sound.map((row) => ({ ...row, file: file.name, date: dates.get(row.order.windowStart) })));
    const fresh = sound.filter(({ status }) => status !== 'duplicate' && status !== 'skipped');
    return { ...result, dates: fresh.map(({ order }) => dates.get(order.windowStart)).sort() };
  }

  const { columns, ...answers } = choices;

  // A refused file stays refused, unless it was the planner's choices that the server could not follow.
  const wasRefused = preview.error?.status < 500 && preview.error.code !== 'unreachable';
  const forgetChoices = Object.keys(choices).length > 0 && (() => setChoices({}));

  return {
    retry: preview.error && (wasRefused ? forgetChoices : () => preview.refetch()),
    preview,
    store,
    choices,
    progress,
    isBusy: preview.isFetching || store.isPending,
    answerAgain: Object.keys(answers).length > 0 && (() => setChoices(columns ? { columns } : {})),
    // What was chosen for one sheet says nothing of another.
    choose: (more) => setChoices(more.sheet ? more : { ...choices, ...more }),
  };
}
