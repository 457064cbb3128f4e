import { registerRootComponent } from 'expo';

import { Preview } from './controls/Preview';
import { createPreviewServices } from './createPreviewServices';

createPreviewServices().then((services) => {
  // The Chromium tests change the fakes' state through this global.
  Object.assign(globalThis, { previewServices: services });
  registerRootComponent(() => <Preview services={services} />);
});
