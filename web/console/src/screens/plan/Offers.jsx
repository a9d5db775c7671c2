import { Group, Radio, Stack } from '@mantine/core';
import { useState } from 'react';
import { Notice } from '../../components/Notice.jsx';
import { LateTag } from '../../routes/RouteParts.jsx';
import { formatKm, formatMinutes } from '../../utils/format.js';

const CHOICES_SHOWN = 5;

/** The proposal that is chosen, at first the cheapest, and the function that chooses another by its vehicle's id. */
export function useChosenOffer(proposals = []) {
  const [vehicleId, choose] = useState(null);
  return [proposals.find((proposal) => proposal.vehicleId === vehicleId) ?? proposals[0], choose];
}

const costOf = ({ addedMin, addedKm, collects }) =>
  `Adds ${formatMinutes(Math.max(0, addedMin))} of driving and ${formatKm(Math.max(0, addedKm))}` +
  (collects ? ', with the drive to the parcels.' : '.');

/** The vans that can take some work, each led by `describe(proposal)`. With none, `children` and why each cannot. */
export function Offers({ proposals, refused, chosen, onChoose, describe, children }) {
  if (proposals.length === 0) {
    return (
      <Notice tone="warning">
        {children}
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
