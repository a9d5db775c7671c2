import { FileButton, Group, Text } from '@mantine/core';
import { LIMITS } from '@route-manager/core/limits';
import { documentOutline, downloadOutline, folderOpenOutline } from 'ionicons/icons';
import { useRef, useState } from 'react';
import { download } from '../../api/http.js';
import { useAction } from '../../api/queries.js';
import { ActionButton } from '../../components/Actions.jsx';
import { Press } from '../../components/Buttons.jsx';
import { DateChooser } from '../../components/DateChooser.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Empty } from '../../components/States.jsx';
import { dismissToast } from '../../components/Toast.jsx';
import { useChosenDate } from '../../utils/chosen-date.js';
import { Review } from './Review.jsx';
import { Rows } from './Rows.jsx';
import { useWaitingRows } from './waiting-rows.js';

let filesRead = 0;

// The bytes are kept, so that the import is of what was previewed even if the file is saved again meanwhile.
async function readFile(file) {
  if (file.size > LIMITS.importBytes) {
    throw new Error(
      `${file.name} is over the limit of ${LIMITS.importBytes / 2 ** 20} MB. Split it into smaller files.`,
    );
  }
  return { id: ++filesRead, name: file.name, bytes: await file.arrayBuffer() };
}

export function Import() {
  const [file, setFile] = useState(null);
  const [date] = useChosenDate();
  const waiting = useWaitingRows().rows;
  const resetChooser = useRef(null);
  const read = useAction(readFile, { onSuccess: setFile });

  function choose(chosen) {
    if (!chosen) return;
    dismissToast();
    read.mutate(chosen);
    // Otherwise the browser ignores the same file when it has been corrected and is chosen again.
    resetChooser.current();
  }

  const beside = (
    <Group gap={4}>
      <Text c="dimmed">Rows with no date go on</Text>
      <DateChooser />
    </Group>
  );
  const actions = (
    <>
      <ActionButton icon={downloadOutline} action={() => download('orders-template.csv', '/orders/import/template')}>
        Download template
      </ActionButton>
      <FileButton
        accept=".csv,.tsv,.txt,.xlsx,text/csv"
        resetRef={resetChooser}
        onChange={choose}
        inputProps={{ 'aria-label': 'CSV file or Excel workbook' }}
      >
        {(props) => (
          <Press main={!file} icon={folderOpenOutline} {...props}>
            Choose a file
          </Press>
        )}
      </FileButton>
    </>
  );
  return (
    <Screen title="Import orders" beside={beside} actions={actions}>
      {file ? (
        <Review key={file.id} file={file} />
      ) : waiting.length > 0 ? (
        <>
          <Notice tone="warning">These rows of earlier imports become orders once they have a pin.</Notice>
          <Rows rows={waiting} date={date} isStored />
        </>
      ) : (
        <Empty
          icon={documentOutline}
          title="Choose a CSV or Excel file"
          text="Your own spreadsheet will do, and so will an export from Shopify or WooCommerce. You check its columns and every row before anything is saved."
        />
      )}
    </Screen>
  );
}
