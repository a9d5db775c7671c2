import { StyleSheet } from 'react-native';
import { colors, radii, veils } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** With no `color`, it is a translucent tile for the band or the camera. */
export function IconButton({ icon, label, color, style, ...rest }) {
  return (
    <Touchable aria-label={label} style={[styles.button, !color && styles.tile, style]} {...rest}>
      <Icon name={icon} color={color ?? colors.onBrand} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
  tile: { backgroundColor: veils.light },
});
