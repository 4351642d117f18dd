import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  documentId,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { readFileSync } from 'node:fs';

const DENIED = { code: 'permission-denied' };
const READABLE_SHARE = 'shares/K7MW4R';
const UNREADABLE_SHARE = 'shares/H3XD9T';
const PRIVATE_DOCUMENTS = ['shareDetails/K7MW4R', 'rateLimits/counter', 'users/skipper', 'shares/K7MW4R/a/b'];

let environment: RulesTestEnvironment;

beforeAll(async () => {
  // The SDK logs each denied request as an error.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const readableUntil = Timestamp.fromMillis(Date.now() + millisecondsInHour);
    for (const path of [READABLE_SHARE, ...PRIVATE_DOCUMENTS]) {
      await setDoc(doc(firestore, path), { status: 'uploading', readableUntil });
    }
    await setDoc(doc(firestore, UNREADABLE_SHARE), {
      status: 'ready',
      readableUntil: Timestamp.fromMillis(Date.now() - 1000),
    });
  });
});

afterAll(() => environment.cleanup());

describe.each([
  ['an anonymous client', () => environment.unauthenticatedContext().firestore()],
  [
    'a client that claims a role',
    () => environment.authenticatedContext('skipper', { role: 'admin' }).firestore(),
  ],
])('%s', (_description, createClient) => {
  test('gets a share before its readableUntil', async () => {
    expect((await getDoc(doc(createClient(), READABLE_SHARE))).get('status')).toBe('uploading');
  });

  test('cannot get a share after its readableUntil', async () => {
    await expect(getDoc(doc(createClient(), UNREADABLE_SHARE))).rejects.toMatchObject(DENIED);
  });

  test('is denied a missing share in the same way', async () => {
    await expect(getDoc(doc(createClient(), 'shares/222222'))).rejects.toMatchObject(DENIED);
  });

  test('cannot list shares', async () => {
    await expect(getDocs(collection(createClient(), 'shares'))).rejects.toMatchObject(DENIED);
  });

  test('cannot query the readable shares', async () => {
    const isReadable = where('readableUntil', '>', Timestamp.fromMillis(Date.now() + millisecondsInMinute));
    await expect(getDocs(query(collection(createClient(), 'shares'), isReadable))).rejects.toMatchObject(
      DENIED,
    );
  });

  test('cannot query shares by code', async () => {
    const hasCode = where(documentId(), 'in', ['K7MW4R', '222222']);
    await expect(getDocs(query(collection(createClient(), 'shares'), hasCode))).rejects.toMatchObject(DENIED);
  });

  test('cannot query shares as a collection group', async () => {
    await expect(getDocs(collectionGroup(createClient(), 'shares'))).rejects.toMatchObject(DENIED);
  });

  test('cannot create a share', async () => {
    await expect(setDoc(doc(createClient(), 'shares/333333'), { status: 'ready' })).rejects.toMatchObject(
      DENIED,
    );
  });

  test.each([
    ['status', 'ready'],
    ['readableUntil', Timestamp.fromMillis(Date.UTC(2100, 0))],
    ['packageKey', 'packages/other.zip'],
    ['role', 'admin'],
    ['plan', 'pro'],
  ])("cannot write a share's %s", async (field, value) => {
    await expect(updateDoc(doc(createClient(), READABLE_SHARE), field, value)).rejects.toMatchObject(DENIED);
  });

  test('cannot delete a share', async () => {
    await expect(deleteDoc(doc(createClient(), READABLE_SHARE))).rejects.toMatchObject(DENIED);
  });

  test.each(PRIVATE_DOCUMENTS)('cannot get %s', async (path) => {
    await expect(getDoc(doc(createClient(), path))).rejects.toMatchObject(DENIED);
  });

  test.each(PRIVATE_DOCUMENTS)('cannot write a role or plan to %s', async (path) => {
    await expect(setDoc(doc(createClient(), path), { role: 'admin', plan: 'pro' })).rejects.toMatchObject(
      DENIED,
    );
  });
});
