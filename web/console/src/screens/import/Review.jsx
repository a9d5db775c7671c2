// A chosen file: its mapping, the server's questions, each row's result, and the import itself.
import { Group, NativeSelect, Text } from '@mantine/core';
import { arrowForward, cloudUploadOutline } from 'ionicons/icons';
import { Link } from 'wouter';
import { Press } from '../../components/Buttons.jsx';
import { Notice } from '../../components/Notice.jsx';
import { ProgressBar } from '../../components/States.jsx';
import { useUnsaved } from '../../forms/unsaved.js';
import { useChosenDate } from '../../utils/chosen-date.js';
import { countOf } from '../../utils/format.js';
import { Mapping } from './Mapping.jsx';
import { Rows } from './Rows.jsx';
import { useImport } from './useImport.js';

const STAGES = { reading: 'Reading the file', locating: 'Finding the addresses', saving: 'Saving the orders' };

function Questions({ questions, choose }) {
  return questions.map(({ code, option, message, choices }) => (
    <Notice
      key={code}
      tone="warning"
      action={choices.map(({ value, label }) => (
        <Press
          key={value}
          size="xs"
          variant="white"
          color="warning"
          flex="none"
          onClick={() => choose({ [option]: value })}
        >
          {label}
        </Press>
      ))}
    >
      {message}
    </Notice>
  ));
}

function Assumptions({ assumptions, choose }) {
  return assumptions.map(({ option, label, value, message, choices }) => (
    <Notice
      key={option}
      action={
        choices.length > 1 && (
          <NativeSelect
            size="xs"
            aria-label={label}
            data={choices}
            value={value}
            onChange={(event) => choose({ [option]: event.target.value })}
          />
        )
      }
    >
      {message}
    </Notice>
  ));
}

export function Review({ file }) {
  const [date] = useChosenDate();
  const { preview, store, choices, choose, answerAgain, retry, progress, isBusy } = useImport(file, date);
  const result = store.data ?? preview.data;
  const error = store.error ?? preview.error;
  const { ready = 0, needs_pin: held = 0 } = result?.counts ?? {};
  useUnsaved(!store.data && Object.keys(choices).length > 0);

  const retryButton = (
    <Press size="xs" color="error" variant="outline" onClick={retry}>
      Try again
    </Press>
  );
  return (
    <>
      <Group justify="space-between" wrap="nowrap" flex="none">
        <Text fw={600} size="md" className="clip" flex={1}>
          {file.name}
        </Text>
        {answerAgain && !store.data && (
          <Press variant="subtle" flex="none" disabled={isBusy} onClick={answerAgain}>
            Change my answer
          </Press>
        )}
        {store.data ? (
          <Press
            main
            component={Link}
            href={`/orders?date=${store.data.dates.includes(date) ? date : (store.data.dates[0] ?? date)}`}
            icon={arrowForward}
            flex="none"
          >
            Open Orders
          </Press>
        ) : (
          <Press
            main
            icon={cloudUploadOutline}
            flex="none"
            disabled={isBusy || ready + held === 0}
            onClick={() => store.mutate()}
          >
            {ready === 0 && held > 0 ? 'Continue to pins' : `Import ${result ? countOf(ready, 'order') : 'orders'}`}
          </Press>
        )}
      </Group>
      {store.data && (
        <Notice tone="success">
          {countOf(store.data.imported, 'order')} imported.{' '}
          {held > 0 && 'Rows that need a pin wait here, and are saved once you drop one.'}
        </Notice>
      )}
      {preview.data && !store.data && (
        <Mapping result={preview.data} chosen={choices.columns} onChange={(columns) => choose({ columns })} />
      )}
      {preview.data && !store.data && <Assumptions assumptions={preview.data.assumptions} choose={choose} />}
      {isBusy && (
        <ProgressBar
          label={STAGES[progress?.stage ?? 'reading']}
          percent={progress?.total ? (100 * progress.done) / progress.total : 0}
        />
      )}
      {error && !isBusy && (
        <Notice tone="error" action={retry && retryButton}>
          {error.message}
        </Notice>
      )}
      {result && !isBusy && <Questions questions={result.questions ?? []} choose={choose} />}
      {result?.rows.length > 0 && <Rows rows={result.rows} date={date} isStored={Boolean(store.data)} />}
    </>
  );
}
