import { useClock } from '../../api/queries.js';
import { Figures } from '../../components/Figures.jsx';
import { Notice } from '../../components/Notice.jsx';
import { changeWords } from '../../utils/change-words.js';
import { countOf, formatKm, formatMinutes, formatNumber } from '../../utils/format.js';

/** A plan's totals, as Plan and Simulation both name them. One that is a `problem` should be zero. */
export const TOTALS = [
  { key: 'vehicles', label: 'Vehicles used', format: formatNumber },
  { key: 'stops', label: 'Stops routed', format: formatNumber },
  { key: 'km', label: 'Distance', format: formatKm },
  { key: 'driveMin', label: 'Driving', format: formatMinutes },
  { key: 'waitMin', label: 'Waiting', format: formatMinutes },
  { key: 'minutes', label: 'Total time', format: formatMinutes },
  { key: 'lateStops', label: 'Late stops', format: formatNumber, problem: 'error' },
  { key: 'unassigned', label: 'Unassigned', format: formatNumber, problem: 'warning' },
];

const ESTIMATED = 'Some travel times are straight-line estimates, since no imported street map covers them.';
const SHIFTS_OVER = 'Every shift has ended, so there is nothing to optimize. Close the plan, or change a shift’s end.';

/** Each kind of problem once, since fifty routes can share one. */
const sentences = (problems) =>
  Object.values(Object.groupBy(problems, ({ code }) => code)).map(([first, ...others]) =>
    others.length > 0 ? `${first.message} The same goes for ${countOf(others.length, 'other route')}.` : first.message,
  );

export function Summary({ plan: { totals, routes, estimated, shiftsOver, status, lastOptimize } }) {
  const clock = useClock();
  const figures = TOTALS.map(({ key, label, format, problem }) => [
    label,
    format(totals[key]),
    totals[key] > 0 ? problem : undefined,
  ]);
  const problems = routes.flatMap((route) => route.problems);
  const faults = sentences(problems.filter((problem) => problem.blocking));
  const notes = [
    ...sentences(problems.filter((problem) => !problem.blocking)),
    shiftsOver && status === 'dispatched' && SHIFTS_OVER,
    estimated && ESTIMATED,
  ].filter(Boolean);
  return (
    <>
      <Figures label="Totals" figures={figures}>
        {faults.length > 0 && <Notice tone="warning">{faults.join(' ')}</Notice>}
        {notes.length > 0 && <Notice>{notes.join(' ')}</Notice>}
      </Figures>
      {lastOptimize && <Notice py={4}>Last Optimize: {changeWords(lastOptimize, clock)}</Notice>}
    </>
  );
}
