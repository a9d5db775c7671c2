import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshAll } from '../../api/queries.js';
import { sendFile } from './import-calls.js';

/** One file on its way in: its preview under the planner's choices, then its import. */
export function useImport(file, date) {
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
  const store = useMutation({ mutationFn: () => send(), onSettled: refreshAll });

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
    choose: (more) => setChoices({ ...choices, ...more }),
  };
}
