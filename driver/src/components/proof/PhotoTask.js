import { LIMITS } from '@route-manager/core/limits';
import { Image, StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { useProofUri } from '../../store';
import { colors, radii } from '../../theme';
import { Row } from '../ui/Row';
import { RemoveProof } from './RemoveProof';

function Thumbnail({ proof, name }) {
  const uri = useProofUri(proof);
  return (
    <View style={styles.thumbnail}>
      <Image
        source={uri ? { uri } : undefined}
        accessible
        aria-label={name}
        resizeMethod="resize"
        style={styles.image}
      />
      {proof.removable && <RemoveProof proof={proof} name={name} />}
    </View>
  );
}

export function PhotoTask({ row, saved, onOpen }) {
  const roomLeft = saved.length < LIMITS.photosPerStop;
  const onPress = roomLeft ? () => onOpen('Photo') : undefined;
  if (saved.length === 0) return <Row {...row} onPress={onPress} />;

  return (
    <>
      <Row {...row} detail={words.proof.photoCount(saved.length, LIMITS.photosPerStop)} onPress={onPress} />
      <View style={styles.thumbnails}>
        {saved.map(
          (proof, index) =>
            proof.file && <Thumbnail key={proof.id} proof={proof} name={words.proof.photo(index + 1)} />,
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 8 },
  thumbnail: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.small,
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
  image: { width: 48, height: 48, backgroundColor: colors.hairline },
});
