// In a browser the stock navigators take a covered screen out of the layout, which loses its scroll position, and they
// redraw their wrappers on every move. Here a covered screen keeps its layout, and is neither drawn nor reachable.
import { createNavigatorFactory, StackRouter, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '../components/ui/elements';

const layer = ({ route, render }, hidden) => (
  <View key={route.key} aria-hidden={Boolean(hidden)} style={[styles.layer, hidden]}>
    {render()}
  </View>
);

function StackNavigator(props) {
  const { state, descriptors, describe, NavigationContent } = useNavigationBuilder(StackRouter, props);
  const layers = [
    ...state.routes.map(({ key }, index) => layer(descriptors[key], index < state.index && styles.covered)),
    ...state.preloadedRoutes.map((route) => layer(describe(route, true), styles.preloaded)),
  ];
  return <NavigationContent>{layers}</NavigationContent>;
}

function TabNavigator({ tabBar, ...props }) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, props);
  const shown = state.routes[state.index].key;
  const [opened, setOpened] = useState([shown]);
  if (!opened.includes(shown)) setOpened([...opened, shown]);
  return (
    <NavigationContent>
      <View style={styles.tabs}>{opened.map((key) => layer(descriptors[key], key !== shown && styles.covered))}</View>
      {tabBar({ state, navigation })}
    </NavigationContent>
  );
}

export const createStack = createNavigatorFactory(StackNavigator);
export const createTabs = createNavigatorFactory(TabNavigator);

const styles = StyleSheet.create({
  tabs: { flex: 1, zIndex: 0 },
  layer: { position: 'absolute', inset: 0, contain: 'strict' },
  covered: { zIndex: -1, contentVisibility: 'hidden' },
  // It is laid out already, so showing it only has to paint it.
  preloaded: { visibility: 'hidden' },
});
