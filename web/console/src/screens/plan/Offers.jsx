import { Group, Radio, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAction } from '../../api/queries.js';
import { DialogFooter } from '../../components/Dialog.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Loaded } from '../../components/States.jsx';
import { LateTag } from '../../routes/RouteParts.jsx';
import { countOf, formatKm, formatMinutes } from '../../utils/format.js';

const CHOICES_SHOWN = 5;

const costOf = ({ addedMin, addedKm, collects, affected }) =>
  `Adds ${formatMinutes(Math.max(0, addedMin))} of driving and ${formatKm(Math.max(0, addedKm))}` +
  (collects ? ', with the drive to the parcels.' : '.') +
  (affected > 0 ? ` ${countOf(affected, 'other customer')} would miss their promised time.` : '');

/**
 * Asks `propose()` once for the vans that can take some work, and lists them, each led by `describe(proposal)`, or says
 * `none`. The main button, named `label`, calls `accept(chosen, reply)`, where the cheapest is chosen at first.
 */
export function Offers({ queryKey, propose, accept, label, cancel, onClose, onDone = onClose, ...words }) {
  const query = useQuery({ queryKey, queryFn: propose, staleTime: 'static', gcTime: 0 });
  const [vehicleId, choose] = useState(null);
  const proposals = query.data?.proposals ?? [];
  const chosen = proposals.find((proposal) => proposal.vehicleId === vehicleId) ?? proposals[0];
  const { mutate, isPending } = useAction(() => accept(chosen, query.data), { onSuccess: onDone });
  return (
    <>
      <Loaded query={query} what="the vans that fit">
        {(found) => <Choice {...found} {...words} chosen={chosen} onChoose={choose} />}
      </Loaded>
      <DialogFooter cancel={cancel} onCancel={onClose} disabled={!chosen} loading={isPending} onClick={() => mutate()}>
        {label}
      </DialogFooter>
    </>
  );
}

function Choice({ proposals, refused, chosen, onChoose, describe = () => '', none }) {
  const reasons = refused.map(({ vehicleId, message }) => <div key={vehicleId}>{message}</div>).slice(0, CHOICES_SHOWN);
  if (proposals.length === 0) {
    return (
      <Notice tone="warning">
        {none}
        {reasons}
      </Notice>
    );
  }
  return (
    <Radio.Group label="Cheapest first" value={chosen.vehicleId} onChange={onChoose}>
      <Stack gap={6}>
        {proposals.slice(0, CHOICES_SHOWN).map((proposal) => (
          <Group key={proposal.vehicleId} p="sm" bdrs="lg" bg="var(--tint)" wrap="nowrap" justify="space-between">
            <Radio
              value={proposal.vehicleId}
              label={<strong>{proposal.vehicleName}</strong>}
              description={`${describe(proposal)} ${costOf(proposal)}`}
            />
            {proposal.addedLateMin >= 1 && <LateTag label={`Adds ${formatMinutes(proposal.addedLateMin)} late`} />}
          </Group>
        ))}
        <div className="muted">{reasons}</div>
      </Stack>
    </Radio.Group>
  );
}
