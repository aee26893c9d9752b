import '@expo/metro-runtime';

import { App } from '@/app/App';
import { registerRootComponent } from 'expo';

import { createPreviewServices } from './preview-services';

const services = createPreviewServices(new URLSearchParams(window.location.search));

registerRootComponent(() => <App services={services} />);
