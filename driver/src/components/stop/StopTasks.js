import { isAtDoor } from '@route-manager/core/driver-stop';
import { PROOF_KINDS } from '@route-manager/core/proof-policy';
import { matchParcels } from '@route-manager/core/scans';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { words } from '../../i18n';
import { useVisit } from '../../store';
import { colors, fills, textScale, tones } from '../../theme';
import { useHandover } from '../hooks/useHandover';
import { ProofTask } from '../proof/ProofTask';
import { View } from '../ui/elements';
import { Icon } from '../ui/Icon';
import { ruled } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { HandoverSheet } from './HandoverSheet';

const DONE = { tone: 'success', icon: 'checkmark-circle' };

/** An optional task. Three stand abreast, to keep every task in sight on a small phone, unless the text is large. */
function Tile({ tone, icon, title, detail, onPress }) {
  const { text, ground } = tones[tone] ?? {};
  return (
    <Touchable onPress={onPress} style={[styles.tile, fills[ground]]}>
      <Icon name={icon} color={text} />
      <Text variant="strong" color={text}>
        {title}
      </Text>
      <Text variant="caption" color={text ?? colors.muted} numberOfLines={2} style={styles.detail}>
        {detail}
      </Text>
    </Touchable>
  );
}

function ScanTask({ stops, codes, onPress }) {
  const { scanner } = words;
  const { matched, missing, unexpected } = matchParcels(stops, codes);
  const task = { icon: 'barcode-outline', title: scanner.task, onPress };
  if (codes.length === 0) return <Tile {...task} detail={scanner.taskIdle(missing.length)} />;

  const detail = scanner.count(matched.length, matched.length + missing.length, unexpected.length);
  return <Tile {...task} {...(missing.length + unexpected.length > 0 ? { tone: 'warning' } : DONE)} detail={detail} />;
}

function HandoverTask({ stopId, handover }) {
  const [choosing, setChoosing] = useState(false);
  const state = handover
    ? { ...DONE, detail: words.handover.summary(handover) }
    : { icon: 'people-outline', detail: words.handover.idle };
  return (
    <>
      <Tile title={words.handover.title} {...state} onPress={() => setChoosing(true)} />
      {choosing && <HandoverSheet stopId={stopId} saved={handover} onClose={() => setChoosing(false)} />}
    </>
  );
}

/** What can be done at the door: the proof that the org demands, then scanning, the handover and any other proof. */
export function StopTasks({ stop, highlightMissing, onOpen }) {
  const { proofs, policy } = useVisit(stop.id);
  const { stops, codes, handover } = useHandover(stop);
  const required = PROOF_KINDS.filter((kind) => policy?.[kind]);
  // Of two notes or signatures, only the later one stands.
  const standing = proofs.filter(
    (proof) => proof.kind === 'photo' || proof === proofs.findLast(({ kind }) => kind === proof.kind),
  );
  const extras = standing.filter((proof) => !required.includes(proof.kind)).length;
  return (
    <>
      {required.map((kind) => (
        <ProofTask key={kind} stopId={stop.id} kind={kind} highlightMissing={highlightMissing} onOpen={onOpen} />
      ))}
      <View style={styles.tiles}>
        {isAtDoor(stop) && <ScanTask stops={stops} codes={codes} onPress={() => onOpen('Scanner')} />}
        {isAtDoor(stop) && <HandoverTask stopId={stop.id} handover={handover} />}
        <Tile
          {...(extras > 0 ? DONE : { icon: 'camera-outline' })}
          title={words.proof.task}
          detail={extras > 0 ? words.proof.taskDone(extras) : words.proof.optional}
          onPress={() => onOpen('Proof')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -1 },
  tile: {
    ...ruled,
    flexGrow: 1,
    flexBasis: 90 * textScale,
    alignItems: 'center',
    paddingVertical: 5,
    paddingHorizontal: 4,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
  },
  detail: { maxWidth: '100%', textAlign: 'center' },
});
