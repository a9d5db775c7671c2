import { Code, Group, Radio, SimpleGrid, Switch, Text, Textarea, TextInput } from '@mantine/core';
import { DEFAULT_EMAIL_TEMPLATE, EMAIL_PLACEHOLDERS } from '@route-manager/core/email-template';
import { useMutation } from '@tanstack/react-query';
import { mailOutline, timeOutline } from 'ionicons/icons';
import { api } from '../../api/http.js';
import { useOrg } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';
import { Facts } from '../../components/Figures.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Tag } from '../../components/Tag.jsx';
import { EmailPreview } from './EmailPreview.jsx';
import { NoMailNotice } from './NoMailNotice.jsx';
import { Card, SettingsForm, useSettingsForm } from './SettingsForm.jsx';

const isDefault = ({ subject, body }) =>
  subject === DEFAULT_EMAIL_TEMPLATE.subject && body === DEFAULT_EMAIL_TEMPLATE.body;
const PLACEHOLDERS = Object.entries(EMAIL_PLACEHOLDERS).map(([name, meaning]) => [
  <Code key={name}>{`{${name}}`}</Code>,
  meaning,
]);

function TestEmail() {
  const { mutate, isPending, data, error } = useMutation({ mutationFn: () => api.post('/org/test-email') });
  return (
    <>
      <Press icon={mailOutline} w="fit-content" loading={isPending} onClick={() => mutate()}>
        Send a test email
      </Press>
      {data && (
        <Notice tone="success">The mail server accepted it for {data.to}. Check your inbox and spam folder.</Notice>
      )}
      {error && <Notice tone="error">{error.message}</Notice>}
    </>
  );
}

export function CustomerSettings() {
  const { notificationChannel, mailConfigured } = useOrg();
  const form = useSettingsForm({
    valuesOf: ({ trackingLinks, emailTemplate }) => ({
      trackingLinks,
      emailTemplate: emailTemplate ?? DEFAULT_EMAIL_TEMPLATE,
    }),
    toBody: (values) => ({ ...values, emailTemplate: isDefault(values.emailTemplate) ? null : values.emailTemplate }),
  });
  return (
    <>
      <NoMailNotice />
      <SimpleGrid cols={{ base: 1, md: 2 }} maw={1380} style={{ alignItems: 'start' }}>
        <SettingsForm form={form}>
          <Card
            title="Notifications"
            text="Customers are told at dispatch, when they are next, and when their delivery changes."
          >
            <Group role="radiogroup" aria-label="Channel">
              <Radio label="Email" checked={notificationChannel === 'email'} readOnly />
              <Radio
                label={
                  <Group component="span" gap={8}>
                    SMS <Tag tone="neutral" icon={timeOutline} label="Coming soon" />
                  </Group>
                }
                checked={false}
                disabled
              />
            </Group>
            <Switch
              {...form.field('trackingLinks', 'Tracking links', { type: 'checkbox' })}
              description="When off, emails have no link, and links already sent stop working."
            />
            {mailConfigured && <TestEmail />}
          </Card>
          <Card title="Email template">
            <TextInput {...form.field('emailTemplate.subject', 'Subject')} />
            <Textarea {...form.field('emailTemplate.body', 'Message')} rows={5} resize="vertical" />
            <Group justify="space-between" align="start" wrap="nowrap">
              <details>
                <Text component="summary" c="brand" fw={600} py={4} style={{ cursor: 'pointer' }}>
                  Placeholders
                </Text>
                <Facts facts={PLACEHOLDERS} />
              </details>
              {!isDefault(form.values.emailTemplate) && (
                <Press
                  size="xs"
                  flex="none"
                  onClick={() => form.setFieldValue('emailTemplate', DEFAULT_EMAIL_TEMPLATE)}
                >
                  Use the default
                </Press>
              )}
            </Group>
          </Card>
        </SettingsForm>
        <EmailPreview template={form.values.emailTemplate} />
      </SimpleGrid>
    </>
  );
}
