// First, because the system may start the app for a GPS fix alone, with no screen, and the store defines that task.
import { actions, inOneDraw } from './src/store';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { beginLaunch } from './src/services/launch';

// The disk is read while React starts.
inOneDraw(actions.open);
beginLaunch();
registerRootComponent(App);
