import { learn } from './learn.js';

export default function learnFromDays({ before, days, offsetMin }) {
  const rows = days.flatMap((bytes) => JSON.parse(new TextDecoder().decode(bytes)));
  const rounds = rows.map(([round, told]) => ({ ...round, told }));
  return learn(before, rounds, offsetMin);
}
