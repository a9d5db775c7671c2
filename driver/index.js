// First, because the system may start the app for a GPS fix alone, with no screen.
import './src/store/launch';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { beginLaunch } from './src/services/launch';
import { actions } from './src/store';

// The disk is read while React starts.
actions.open();
beginLaunch();
registerRootComponent(App);
