import { NativeSelect } from '@mantine/core';
import { copyOutline, flaskOutline, trashOutline } from 'ionicons/icons';
import { useState } from 'react';
import { api } from '../../api/http.js';
import { useAction, useGet } from '../../api/queries.js';
import { IconPress, Press } from '../../components/Buttons.jsx';
import { DateChooser } from '../../components/DateChooser.jsx';
import { ask } from '../../components/Questions.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Empty, Loaded } from '../../components/States.jsx';
import { useChosenDate } from '../../utils/chosen-date.js';
import { OptimizeButton, OptimizeStatus } from '../plan/Optimizing.jsx';
import { useLivePlan } from '../plan/plan-data.js';
import { Comparison } from './Comparison.jsx';
import { WhatIf } from './WhatIf.jsx';

function unusedName(simulations) {
  const numbers = simulations.map(({ name }) => Number(name.match(/\d+$/)?.[0] ?? 0));
  return `Simulation ${Math.max(0, ...numbers) + 1}`;
}

export function Simulation() {
  const [date] = useChosenDate();
  const live = useLivePlan(date);
  const listPath = `/plans/${live.data?.id}/simulations`;
  const list = useGet(listPath, undefined, { enabled: Boolean(live.data), select: (reply) => reply.simulations });
  const [chosenId, setChosenId] = useState(null);
  const remove = useAction((id) => api.delete(`/simulations/${id}`));
  // One that is being deleted leaves the screen first, so that nothing asks for it once it has gone.
  const simulations = (list.data ?? []).filter(({ id }) => !(remove.isPending && id === remove.variables));
  const chosen = simulations.find(({ id }) => id === chosenId) ?? simulations.at(-1);
  const query = useGet(`/plans/${chosen?.id}`, undefined, { enabled: Boolean(chosen) });

  const copy = useAction(() => api.post(listPath, { name: unusedName(simulations) }), {
    onSuccess: ({ id }) => setChosenId(id),
  });
  async function askToRemove() {
    const text = 'The real plan is not changed.';
    if (await ask({ title: `Delete ${chosen.name}?`, text, yes: 'Delete', danger: true })) remove.mutate(chosen.id);
  }

  const beside = (
    <>
      <DateChooser />
      {chosen && (
        <NativeSelect
          aria-label="Which simulation"
          maw={200}
          value={chosen.id}
          data={simulations.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={(event) => setChosenId(event.target.value)}
        />
      )}
      {chosen && <IconPress icon={trashOutline} label={`Delete ${chosen.name}`} ml={-12} onClick={askToRemove} />}
    </>
  );
  const actions = (
    <>
      <Press
        main={!chosen}
        icon={copyOutline}
        disabled={!list.data}
        loading={copy.isPending}
        // A copy can be ready before the second click of a double one.
        onClick={({ detail }) => detail < 2 && copy.mutate()}
      >
        Copy the plan
      </Press>
      {chosen && <OptimizeButton main plan={query.data} disabled={!query.data?.simulation.orders.length} />}
    </>
  );

  return (
    <Screen title="Simulation" beside={beside} actions={actions}>
      {chosen ? (
        <Loaded query={query} what="the simulation">
          {(plan) => (
            <>
              <OptimizeStatus query={query} />
              <WhatIf key={plan.id} plan={plan}>
                <Comparison plan={plan} />
              </WhatIf>
            </>
          )}
        </Loaded>
      ) : (
        <Loaded query={live.data ? list : live} what="the simulations">
          {() => (
            <Empty
              icon={flaskOutline}
              title="No simulation for this date"
              text="Copy the plan, add or remove vehicles and orders, then optimize and compare the totals. A simulation is never dispatched."
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}
