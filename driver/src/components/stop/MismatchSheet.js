import { asPrinted } from '@route-manager/core/scans';
import { useState } from 'react';
import { words } from '../../i18n';
import { colors } from '../../theme';
import { Button, MainButton } from '../ui/Button';
import { CheckRow, Group } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/**
 * Complete's one question when the scans don't match. A label that won't scan is commoner than a parcel left behind, so
 * the main answer is yes. Of several, the driver can tick those that came. `onConfirm` gets the ones that are `missing`.
 */
export function MismatchSheet({ unscanned, unexpected, onConfirm, onClose }) {
  const [came, setCame] = useState([]);
  const missing = unscanned.filter((parcel) => !came.includes(parcel));
  const { mismatch } = words;
  const yes = unscanned.length > 0 ? mismatch.handedOver(unscanned.length) : mismatch.completeAnyway;

  const footer = (
    <>
      <MainButton label={yes} icon="checkmark" onPress={() => onConfirm({ missing: [] })} />
      {missing.length > 0 && (
        <Button
          label={mismatch.missing(missing.length)}
          icon="remove-circle-outline"
          guard
          onPress={() => onConfirm({ missing })}
        />
      )}
    </>
  );
  return (
    <Sheet title={mismatch.title} onClose={onClose} footer={footer}>
      {unscanned.length > 0 && <Text>{mismatch.question(unscanned.map(({ code }) => code))}</Text>}
      {unscanned.length > 1 && (
        <Group>
          {unscanned.map((parcel, index) => (
            <CheckRow
              key={index}
              title={parcel.code}
              detail={parcel.stop.order.customerName}
              checked={came.includes(parcel)}
              onChange={(checked) => setCame(checked ? [...came, parcel] : came.filter((other) => other !== parcel))}
            />
          ))}
        </Group>
      )}
      {unexpected.length > 0 && <Text>{mismatch.unexpected(unexpected.map(asPrinted))}</Text>}
      <Text variant="caption" color={colors.muted}>
        {unscanned.length > 0 ? mismatch.effectOfMissing : mismatch.effect}
      </Text>
    </Sheet>
  );
}
