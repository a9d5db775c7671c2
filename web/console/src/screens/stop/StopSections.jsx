import { Anchor, CopyButton, Group, Stack, Text, Title } from '@mantine/core';
import { STATE_WORDS } from '@route-manager/core/results';
import { asPrinted } from '@route-manager/core/scans';
import { RESCHEDULE_REASONS } from '@route-manager/core/stop-state';
import { copyOutline } from 'ionicons/icons';
import { api } from '../../api/http.js';
import { useOrg } from '../../api/queries.js';
import { ActionButton } from '../../components/Actions.jsx';
import { Press } from '../../components/Buttons.jsx';
import { Facts } from '../../components/Figures.jsx';
import { countOf } from '../../utils/format.js';

export const Section = ({ title, children }) => (
  <Stack component="section" aria-label={title} gap={8} pt="sm" style={{ borderTop: '1px solid var(--hairline)' }}>
    <Title order={3}>{title}</Title>
    {children}
  </Stack>
);

const StopLink = (props) => <Anchor component="button" size="sm" ta="start" underline="always" {...props} />;

export function Scans({ stop: { scans, scanResult, strays, attempt, planner }, onSelect }) {
  const { matched, unexpected, missing } = scanResult;
  const wasScanned = scans.some((scan) => scan.attempt === attempt);
  if (matched.length + unexpected.length + missing.length === 0) return null;
  return (
    <Section title="Items">
      <Facts
        facts={[
          ['Matched', matched.join(', ')],
          ['Unexpected', unexpected.map(asPrinted).join(', ')],
          [planner ? 'Expected' : wasScanned ? 'Missing' : 'Not scanned', missing.join(', ')],
        ]}
      />
      {strays.map(({ code, stopId, customerName, vehicleName }) => (
        <StopLink key={code} onClick={() => onSelect(stopId)}>
          {asPrinted(code)} belongs to {customerName}, on {vehicleName}
        </StopLink>
      ))}
    </Section>
  );
}

const EMAILS = { dispatched: 'First email', next: 'Second email' };
const UPDATES = { delivered: 'Update: delivered', cancelled: 'Update: cancelled', missed: 'Update: missed' };

const emailName = ({ kind, ending }) => EMAILS[kind] ?? UPDATES[ending] ?? 'Update';

function emailState({ id, status, sentAt, error, attempts }, time) {
  if (status === 'sent') return `Sent at ${time(sentAt)}`;
  if (status === 'failed')
    return (
      <Text span c="error">
        Failed after {countOf(attempts, 'attempt')}. {error}
        <ActionButton size="xs" display="block" mt={4} action={() => api.post(`/notifications/${id}/send-again`)}>
          Send again
        </ActionButton>
      </Text>
    );
  return error ? `Waiting. ${error}` : 'Waiting to be sent';
}

export function Customer({ stop: { currentOrder, notifications, trackingUrl }, time }) {
  const { trackingLinks } = useOrg();
  return (
    <Section title="Customer tracking">
      <Facts
        facts={[
          ['Email', currentOrder.customerEmail ?? 'None given'],
          ...notifications.map((email) => [emailName(email), emailState(email, time)]),
        ]}
      />
      {trackingUrl ? (
        <Group wrap="nowrap" gap="xs">
          <Anchor
            href={trackingUrl}
            target="_blank"
            rel="noreferrer"
            size="sm"
            underline="always"
            className="clip"
            flex={1}
            title="Open the tracking link"
          >
            {trackingUrl}
          </Anchor>
          {/* The clipboard is open only to https pages and localhost. */}
          {navigator.clipboard && (
            <CopyButton value={trackingUrl}>
              {({ copied, copy }) => (
                <Press size="xs" flex="none" icon={copyOutline} onClick={copy}>
                  {copied ? 'Copied' : 'Copy link'}
                </Press>
              )}
            </CopyButton>
          )}
        </Group>
      ) : (
        <Text c="dimmed">
          {trackingLinks
            ? 'A stop has a tracking link from its dispatch until a day after its window.'
            : 'Tracking links are switched off in Settings.'}
        </Text>
      )}
    </Section>
  );
}

const EVENTS = {
  checkin: 'Checked in',
  checkout: 'Checked out',
  reopen: 'Reopened',
  discard: 'Discarded proof that could not be sent',
};

function describeEvent({ type, status, reason, note, code }) {
  if (type === 'unscan') return `Took back the scan ${asPrinted(code)}`;
  if (type !== 'outcome') return EVENTS[type];
  return [status, RESCHEDULE_REASONS[reason], note && `“${note}”`].filter(Boolean).join(' · ');
}

export function History({ stop, time, onSelect }) {
  const { events, otherAttempts, checkOutAt, checkOutAssumed, planner } = stop;
  if (events.length + otherAttempts.length === 0) return null;
  const facts = events.map((event) => [
    time(event.at),
    `${describeEvent(event)} (${event.byOffice ? 'the office: ' : ''}${event.userName})`,
  ]);
  if (checkOutAssumed && !planner) facts.push([time(checkOutAt), 'Check-out assumed, since the driver made none']);
  return (
    <Section title="History">
      <Facts facts={facts} />
      {otherAttempts.map(({ id, result, outcomeAt }) => (
        <StopLink key={id} onClick={() => onSelect(id)}>
          Another attempt: {STATE_WORDS[result]} {outcomeAt && time(outcomeAt)}
        </StopLink>
      ))}
    </Section>
  );
}
