import { registerRootComponent } from 'expo';
import App from './App';
import createNativeAdapters from './src/adapters/createNativeAdapters';

const adapters = createNativeAdapters();

const Root = () => <App adapters={adapters} />;

registerRootComponent(Root);
