import { useSearchParams } from 'wouter';
import { useClock } from '../api/queries.js';
import { isDate } from './org-clock.js';

/** The date being worked on. It is in the address, so it follows the planner between screens and through a reload. */
export function useChosenDate() {
  const clock = useClock();
  const [params, setParams] = useSearchParams();
  const asked = params.get('date');
  return [isDate(asked) ? asked : clock.today(), (date) => setParams({ date }, { replace: true })];
}

/** Makes links to other screens that keep the chosen date. */
export function useLinkTo() {
  const date = useSearchParams()[0].get('date');
  return (path) => (isDate(date) ? `${path}?date=${date}` : path);
}
