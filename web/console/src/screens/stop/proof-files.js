// Proof files need the Bearer header, so each is fetched and shown from memory.
import { useCallback } from 'react';
import { call } from '../../api/http.js';

export const fileQuery = (proof) => ({
  queryKey: ['proof', proof.id],
  queryFn: async ({ signal }) => (await call('GET', `/proofs/${proof.id}/file`, { signal })).blob(),
  staleTime: 'static',
  gcTime: 60_000,
});

/** A ref that gives its element the blob as its source, for as long as the element lasts. */
export const useSource = (blob) =>
  useCallback(
    (element) => {
      const url = URL.createObjectURL(blob);
      element.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );
