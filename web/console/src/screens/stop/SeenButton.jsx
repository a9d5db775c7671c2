import { api } from '../../api/http.js';
import { useAction } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';

/** Takes these flags of a stop out of Needs attention. */
export function SeenButton({ stop, flags, ...props }) {
  const mark = useAction(() => api.post(`/stops/${stop.id}/seen`, { flags: flags.map(({ name }) => name) }));
  return (
    <Press
      size="xs"
      flex="none"
      aria-label={`Mark as seen: ${flags.map(({ label }) => label).join(', ')}, ${stop.order.customerName}`}
      loading={mark.isPending}
      onClick={() => mark.mutate()}
      {...props}
    >
      Seen
    </Press>
  );
}
