// In a browser, React Navigation takes a covered screen out of the layout, which loses its scroll position and makes
// going back lay it all out again; and it leaves the other tabs open to the keyboard. Here both keep their layout and
// are neither drawn nor reachable.
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

function HiddenWhenCovered({ children }) {
  return <View style={useIsFocused() ? styles.screen : [styles.screen, styles.covered]}>{children}</View>;
}

export const pushedScreenOptions = { presentation: 'transparentModal' };
export const screenLayout = ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>;

const styles = StyleSheet.create({
  screen: { flex: 1, contain: 'strict' },
  covered: { contentVisibility: 'hidden' },
});
