// On a phone the system's own navigator puts covered screens away, and keeps their scroll positions.
export { createBottomTabNavigator as createTabs } from '@react-navigation/bottom-tabs';
export { createNativeStackNavigator as createStack } from '@react-navigation/native-stack';
