import { Box, SimpleGrid, Stack, Text, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { PROOF_KINDS } from '@route-manager/core/proof-policy';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { call } from '../../api/http.js';
import { Dialog } from '../../components/Dialog.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Loaded } from '../../components/States.jsx';
import { captionOf } from './visits.js';

// Proof files need the Bearer header, so each is fetched and shown from memory.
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

function Picture({ blob, proof, onError }) {
  const [isEnlarged, enlarged] = useDisclosure();
  const source = useSource(blob);
  const alt = proof.kind === 'photo' ? 'Photo of the delivery' : `Signature of ${proof.signerName}`;
  const image = (objectFit, props) => (
    <Box component="img" ref={source} alt={alt} display="block" w="100%" style={{ objectFit }} {...props} />
  );
  return (
    <>
      <UnstyledButton
        title="Enlarge"
        display="block"
        w="100%"
        bdrs="md"
        bd="1px solid var(--hairline)"
        onClick={enlarged.open}
        style={{ overflow: 'hidden', cursor: 'zoom-in' }}
      >
        {image(proof.kind === 'photo' ? 'cover' : 'contain', { h: 150, onError })}
      </UnstyledButton>
      {isEnlarged && (
        <Dialog title={alt} size={1100} onClose={enlarged.close}>
          {image('contain', { mah: '72dvh' })}
        </Dialog>
      )}
    </>
  );
}

const Recording = ({ blob, onError }) => (
  <audio
    ref={useSource(blob)}
    controls
    aria-label="Voice recording"
    style={{ display: 'block', width: '100%' }}
    onError={onError}
  />
);

function ProofFile({ proof }) {
  const [isUnreadable, setUnreadable] = useState(false);
  const file = useQuery(fileQuery(proof));
  if (isUnreadable)
    return <Notice tone="warning">This browser can’t open the file ({proof.contentType}). Try another browser.</Notice>;
  const Viewer = proof.kind === 'voice' ? Recording : Picture;
  return (
    <Loaded query={file} what="the proof">
      {(blob) => <Viewer blob={blob} proof={proof} onError={() => setUnreadable(true)} />}
    </Loaded>
  );
}

/** `stamp(proof)` says when it was taken. */
export function Proofs({ proofs, stamp }) {
  if (proofs.length === 0) return null;
  const inOrder = PROOF_KINDS.flatMap((kind) => proofs.filter((proof) => proof.kind === kind));
  return (
    <SimpleGrid cols={2} spacing="sm">
      {inOrder.map((proof) => (
        <Stack
          key={proof.id}
          component="figure"
          m={0}
          gap={4}
          style={{ gridColumn: ['note', 'voice'].includes(proof.kind) ? '1 / -1' : undefined }}
        >
          {proof.kind === 'note' ? (
            <Text className="as-typed" p="sm" bg="var(--tint)" bdrs="md">
              {proof.text}
            </Text>
          ) : (
            <ProofFile proof={proof} />
          )}
          <Text component="figcaption" size="xs" c="dimmed">
            {captionOf(proof)} · {stamp(proof)}
            {proof.replaced && <strong> · Replaced by a later one</strong>}
          </Text>
        </Stack>
      ))}
    </SimpleGrid>
  );
}
