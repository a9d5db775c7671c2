import { Group, Stack, TextInput } from '@mantine/core';
import { Dialog, DialogFooter } from '../components/Dialog.jsx';
import { Notice } from '../components/Notice.jsx';
import { askToDiscard } from './unsaved.js';

/** The fields of a `useRuleForm`, then any failure to save, then the buttons. */
export const Form = ({ form, buttons, children }) => (
  <Stack component="form" noValidate autoComplete="off" onSubmit={form.onSubmit} gap="sm">
    {children}
    {form.failure && <Notice tone="error">{form.failure}</Notice>}
    {buttons}
  </Stack>
);

export function FormDialog({ form, title, size, submitLabel = 'Save', onClose, children }) {
  async function close() {
    if (!form.isUnsaved || (await askToDiscard())) onClose();
  }
  const buttons = (
    <DialogFooter onCancel={close} type="submit" loading={form.submitting}>
      {submitLabel}
    </DialogFooter>
  );
  return (
    <Dialog title={title} size={size} onClose={close}>
      <Form form={form} buttons={buttons}>
        {children}
      </Form>
    </Dialog>
  );
}

/** Keeps every character that is typed, for `typedNumber` to read or refuse. Dropping one would turn 1:30 into 130. */
export const NumberField = ({ onChange, ...props }) => (
  <TextInput {...props} onChange={(event) => onChange(event.target.value)} />
);

/** Fields side by side, equally wide. */
export const FieldRow = (props) => <Group grow gap="sm" align="start" {...props} />;
