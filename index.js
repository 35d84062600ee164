import { AppRegistry, LogBox } from 'react-native';

import { name as appName } from './app.json';
import { PhoneApp } from './src/PhoneApp';

// Reanimated logs this for every dependency array in the bottom sheet's own hooks.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

AppRegistry.registerComponent(appName, () => () => (
  <PhoneApp apiUrl={process.env.SORELLA_API_URL} />
));
