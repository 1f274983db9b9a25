import '@expo/metro-runtime';
import { createApp } from '@photo-proof/mobile/src/create-app';
import { createServices } from '@photo-proof/mobile/src/create-services';
import { registerRootComponent } from 'expo';
import { createPreviewPorts } from './src/preview/preview-ports';
import { MIN_SIMULATOR_PAGE_WIDTH, SimulatorPage } from './src/preview/simulator-page';

// A wide window shows the simulator, which loads this entry point again in a phone-sized iframe.
if (window.innerWidth >= MIN_SIMULATOR_PAGE_WIDTH) {
  registerRootComponent(SimulatorPage);
} else {
  void createPreviewPorts(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').then((ports) =>
    registerRootComponent(createApp(createServices(ports))),
  );
}
