// A form checked by the same zod rule as the server's route, with each problem shown at its field, whichever found it.
import { useForm } from '@mantine/form';
import { useState } from 'react';
import { refreshAll, report } from '../api/queries.js';
import { capitalize } from '../utils/format.js';
import { useUnsaved } from './unsaved.js';

/**
 * - `toBody(values)` turns what was typed into what `rule` checks, and `save(body, values, before)` sends it.
 *   `before` is the values that the user began with.
 * - `check(values)` gives `{ field: message }` for problems that the rule can't see.
 * - `fieldOf` names the form's field for a path in the body, or for a refusal's code.
 * - `done` is the message for a save that worked.
 * - `guarded: false` lets the form be left with no question.
 */
export function useRuleForm(options) {
  const {
    initialValues,
    rule,
    toBody = (values) => values,
    check,
    fieldOf = {},
    save,
    onSaved,
    guarded = true,
  } = options;
  const [failure, setFailure] = useState(null);
  const form = useForm({ initialValues, validate });
  const isUnsaved = guarded && form.isDirty();
  useUnsaved(isUnsaved);

  // Reversed, so that a field shows its first problem.
  const atFields = (problems) =>
    Object.fromEntries(
      problems.toReversed().map(({ field, message }) => [fieldOf[field] ?? field.replace(/\.\d+$/, ''), message]),
    );

  function validate(values) {
    const issues = rule.safeParse(toBody(values), { reportInput: true }).error?.issues ?? [];
    const problems = issues.map(({ path, input, message }) => ({
      field: path.join('.'),
      message: input?.problem ?? message,
    }));
    return { ...atFields(problems), ...check?.(values) };
  }

  /** A problem that has no field on the screen is shown above the buttons, as `sentence`. */
  function show(errors, sentence) {
    form.setErrors(errors);
    const fields = Object.keys(errors).map(form.getInputNode).filter(Boolean);
    fields.sort((a, b) => (a.compareDocumentPosition(b) & Node.DOCUMENT_POSITION_FOLLOWING ? -1 : 1))[0]?.focus();
    if (fields.length === 0) setFailure(sentence);
  }

  function showRefusal({ code = '', details, message }) {
    const problems = details?.[0]?.field ? details : [{ field: code, message }];
    show(atFields(problems), message);
  }

  async function send(values) {
    setFailure(null);
    try {
      const reply = await save(rule.parse(toBody(values)), values, form.getInitialValues());
      await refreshAll();
      form.resetDirty(values);
      onSaved?.(reply);
      report(reply, options.done);
    } catch (error) {
      showRefusal(error);
    }
  }

  const submit = form.onSubmit(send, (errors) => show(errors, `${Object.entries(errors)[0].join(' ')}.`));
  return {
    ...form,
    failure,
    isUnsaved,

    onSubmit(event) {
      // React would pass it on to the form of a dialog below this one.
      event.stopPropagation();
      if (form.submitting) event.preventDefault();
      else submit(event);
    },

    /** An input's props. A rule's message reads on from the label; a refusal's is a whole sentence. */
    field(name, label, inputOptions) {
      const props = form.getInputProps(name, inputOptions);
      const isSentence = !props.error || props.error === capitalize(props.error);
      return { ...props, label, error: isSentence ? props.error : `${label} ${props.error}.` };
    },
  };
}
