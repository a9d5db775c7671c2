// Everything drawn with react-native-svg. It is loaded on first use, and so is one file of the web build.
export { Ink } from './proof/Ink';
export { RouteSketch } from './route/RouteSketch';
