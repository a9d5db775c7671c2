import { Box, SegmentedControl, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { emailTemplate } from '@route-manager/core/schemas/email-template';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../api/http.js';
import { Notice } from '../../components/Notice.jsx';
import { Loaded } from '../../components/States.jsx';
import { Card } from './SettingsForm.jsx';

const KINDS = [
  { value: 'dispatched', label: 'At dispatch' },
  { value: 'next', label: 'When next' },
];
const PARTS = { subject: 'subject', body: 'message' };
// The frame has no origin, and inherits a policy that forbids inline scripts. Accessibility tools need theirs to run.
const SANDBOX = 'allow-scripts';

/** The email as the server would send it, for an example delivery. */
export function EmailPreview({ template }) {
  const [kind, setKind] = useState(KINDS[0].value);
  const [settled] = useDebouncedValue(template, 300);
  const problem = emailTemplate.safeParse(settled).error?.issues[0];
  const query = useQuery({
    queryKey: ['email-preview', settled, kind],
    queryFn: () => api.post('/org/email-preview', { ...settled, kind }),
    enabled: !problem,
    placeholderData: keepPreviousData,
  });
  return (
    <Card title="Preview">
      <SegmentedControl aria-label="Which email" data={KINDS} value={kind} onChange={setKind} w="fit-content" />
      {problem ? (
        <Notice tone="warning">
          The {PARTS[problem.path[0]]} {problem.message}.
        </Notice>
      ) : (
        <Loaded query={query} what="the preview">
          {({ subject, html }) => (
            <>
              <Text fw={600}>{subject}</Text>
              {/* A new frame each time, since changing one adds a step to the Back button. */}
              <Box
                key={html}
                component="iframe"
                title="The email"
                sandbox={SANDBOX}
                srcDoc={html}
                w="100%"
                h={480}
                bd="1px solid var(--hairline)"
                bdrs="md"
              />
            </>
          )}
        </Loaded>
      )}
    </Card>
  );
}
