import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { Preview } from './controls/Preview';
import { createPreviewServices } from './createPreviewServices';

// Takes inactive tabs out of the layout, which is the default only on a phone.
enableScreens();

createPreviewServices().then((services) => {
  // The Chromium tests change the fakes' state through this global.
  Object.assign(globalThis, { previewServices: services });
  registerRootComponent(() => <Preview services={services} />);
});
