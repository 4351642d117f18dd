import { launchHeadlessApp, relaunchHeadlessApp, type HeadlessApp } from '../../dev/standIns/headlessApp';

const GROUP = { ownerKey: 'items/a', keyPrefixes: ['items/a/'], filePaths: ['documents/a.jpg' as const] };
const WHOLE_GROUP = ['documents/a.jpg', 'items/a', 'items/a/part'];

function createGroup({ runtime, services }: HeadlessApp) {
  return runtime.pendingOperations.createGroup(GROUP, async () => {
    await services.files.appendText('documents/a.jpg', 'image');
    await runtime.database.write([['items/a/part', '1']]);
    await runtime.database.write([['items/a', '1']]);
  });
}

function listStoredNames({ services: { disk } }: HeadlessApp) {
  return [...disk.valuesByKey.keys(), ...disk.partsByPath.keys()]
    .filter((name) => !name.startsWith('settings/'))
    .sort();
}

const FAULT_CASES = ['kill', 'reject', 'rejectAfterEffect'].flatMap((fault) =>
  [0, 1, 2, 3, 4].map((writeIndex) => [fault, writeIndex]),
);

function injectFault({ services }: HeadlessApp, fault, faultIndex) {
  services.faults.setPlan((writeIndex) => (writeIndex === faultIndex ? fault : null));
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test.each(FAULT_CASES)(
  'after %s at write %i of a creation, the group exists only if the call resolved',
  async (fault, faultIndex) => {
    const app = await launchHeadlessApp();
    injectFault(app, fault, faultIndex);
    const expectedNames = await createGroup(app).then(
      () => WHOLE_GROUP,
      () => [],
    );
    expect(listStoredNames(await relaunchHeadlessApp(app))).toEqual(expectedNames);
  },
);

test.each(FAULT_CASES)(
  'after %s at write %i of a deletion, the group is whole or gone',
  async (fault, faultIndex) => {
    const app = await launchHeadlessApp();
    await createGroup(app);
    injectFault(app, fault, faultIndex);
    await app.runtime.pendingOperations.deleteGroup(GROUP).catch(() => {});
    expect([WHOLE_GROUP, []]).toContainEqual(listStoredNames(await relaunchHeadlessApp(app)));
  },
);

test('writing the owner again undoes a deletion', async () => {
  const app = await launchHeadlessApp();
  await createGroup(app);
  const settleGroup = await app.runtime.pendingOperations.beginDeletion(GROUP);
  await app.runtime.database.write([['items/a', '1']]);
  await settleGroup();
  expect(listStoredNames(app)).toEqual(WHOLE_GROUP);
});

test('a file that no record names survives a launch', async () => {
  const app = await launchHeadlessApp();
  await app.services.files.appendText('documents/media/unknown.jpg', 'image');
  expect(listStoredNames(await relaunchHeadlessApp(app))).toEqual(['documents/media/unknown.jpg']);
});
