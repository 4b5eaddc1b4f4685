import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createApp } from './src/createApp';
import { createPhoneServices } from './src/native';

const app = createApp(createPhoneServices());

AppRegistry.registerComponent(name, () => () => <App app={app} />);
