import { Group, Radio, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Notice } from '../../components/Notice.jsx';
import { Loaded } from '../../components/States.jsx';
import { LateTag } from '../../routes/RouteParts.jsx';
import { formatKm, formatMinutes } from '../../utils/format.js';

const CHOICES_SHOWN = 5;

const costOf = ({ addedMin, addedKm, collects }) =>
  `Adds ${formatMinutes(Math.max(0, addedMin))} of driving and ${formatKm(Math.max(0, addedKm))}` +
  (collects ? ', with the drive to the parcels.' : '.');

/**
 * Asks `propose()` once for the vans that can take some work, and gives the chosen one, at first the cheapest. The `list`
 * of them leads each with `describe(proposal)`. With none, it says `none` and why each cannot.
 */
export function useOffers(queryKey, propose, { describe, none }) {
  const query = useQuery({ queryKey, queryFn: propose, staleTime: 'static', gcTime: 0 });
  const [vehicleId, choose] = useState(null);
  const proposals = query.data?.proposals ?? [];
  const chosen = proposals.find((proposal) => proposal.vehicleId === vehicleId) ?? proposals[0];
  const list = (
    <Loaded query={query} what="the vans that fit">
      {(found) => <Offers {...found} chosen={chosen} onChoose={choose} describe={describe} none={none} />}
    </Loaded>
  );
  return { chosen, list, planId: query.data?.planId };
}

function Offers({ proposals, refused, chosen, onChoose, describe, none }) {
  if (proposals.length === 0) {
    return (
      <Notice tone="warning">
        {none}
        {refused.slice(0, CHOICES_SHOWN).map(({ vehicleId, message }) => (
          <div key={vehicleId}>{message}</div>
        ))}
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
      </Stack>
    </Radio.Group>
  );
}
