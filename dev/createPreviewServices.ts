import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import sqlJsWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import { createFakeServices, type FakeServices } from '../test/fakes/createFakeServices';
import { createFakeDatabaseStorage } from '../test/fakes/fakeDatabaseStorage';
import { loadDatabaseFile, persistServices, restoreFakeState } from './persistence';
import { applyScenario, takeRequestedScenario } from './scenarios';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { addBrowserFileTransfer } from './standIns/browserFileTransfer';
import { applyBrowserLocale } from './standIns/browserLocale';

/** Returns the test fakes, with browser behavior added where a person needs to see it. */
export async function createPreviewServices(): Promise<FakeServices> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqlJsWasm).uri });
  const scenario = takeRequestedScenario();
  const fileBytes = scenario ? undefined : await loadDatabaseFile();
  const fakes = createFakeServices(createFakeDatabaseStorage(sqlJs, fileBytes));
  const services: FakeServices = {
    ...fakes,
    fileTransfer: addBrowserFileTransfer(fakes.fileTransfer),
    DateTimePicker: BrowserDateTimePicker,
  };

  if (!scenario) restoreFakeState(services);
  applyBrowserLocale(services);
  if (scenario) await applyScenario(scenario, services);
  await persistServices(services);
  return services;
}
