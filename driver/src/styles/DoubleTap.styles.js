import { StyleSheet } from 'react-native';

export const SHIELD_SIZE = 64;

export const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: SHIELD_SIZE, height: SHIELD_SIZE },
});
