import { AppRegistry } from 'react-native';
import { App } from './App';
import { googleClientIds, name } from './app.json';
import { createApp } from './src/createApp';
import { createPhoneServices } from './src/native';

const app = createApp(createPhoneServices(googleClientIds));

AppRegistry.registerComponent(name, () => () => <App app={app} />);
