// What must happen before any screen loads, and also when the system launches the app with none: crash reports
// start, and building the engine defines the location task.
import { crashReports } from '../services/crash-reports';

crashReports.start(process.env.EXPO_PUBLIC_SENTRY_DSN);
require('./app-engine');
