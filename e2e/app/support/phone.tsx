import { randomUUID } from 'node:crypto';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { TINY_PNG } from '@wagabout/api/testing/photos';
import { AppState } from 'react-native';
import { App } from '@/App';
import { createFakePush } from '../../../dev/stand-ins/push';
import { StandInMap } from '../../../dev/stand-ins/StandInMap';

function createSignal() {
  const handlers = new Set();
  return {
    listen(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    fire: (value) => act(async () => handlers.forEach((handler) => handler(value))),
  };
}

const tokenStorageIn = (phone, field) => ({
  read: async () => phone[field],
  save: async (token) => (phone[field] = token),
  clear: async () => (phone[field] = null),
});

async function uploadTinyPhoto({ url, headers }) {
  const body = new FormData();
  body.append('file', new Blob([TINY_PNG]), 'photo.jpg');
  const reply = await fetch(url, { method: 'POST', headers, body });
  return { status: reply.status, body: await reply.text() };
}

/**
 * A phone made of stand-ins. A test sets its fields to say how it behaves, reads them to see what
 * the app did, and may replace any of its `services` before `launch`.
 */
export function newPhone(fields = {}) {
  const [network, appState, link] = [createSignal(), createSignal(), createSignal()];

  const phone = {
    /** Who signs in at the provider. Null cancels. */
    subject: randomUUID(),
    token: null,
    oldToken: null,
    stored: new Map(),
    isOnline: true,
    locationPermission: 'granted',
    /** What the owner answers when asked for their location. */
    locationAnswer: 'granted',
    position: null,
    notificationPermission: 'granted',
    notificationAnswer: 'granted',
    launchLink: null,
    sockets: [],
    shared: [],
    opened: [],
    ...fields,

    async launch() {
      jest
        .mocked(AppState.addEventListener)
        .mockImplementation((_event, handler) => ({ remove: appState.listen(handler) }));
      await render(<App services={phone.services} />);
      return phone;
    },
    async restart() {
      await screen.unmount();
      await phone.launch();
    },
    untilConnected: () =>
      waitFor(() => expect(phone.sockets.at(-1).readyState).toBe(WebSocket.OPEN)),
    setOnline: (isOnline) => network.fire((phone.isOnline = isOnline)),
    openLink: link.fire,
    async leaveAndReturn() {
      await appState.fire('background');
      await appState.fire('active');
    },
  };

  phone.push = createFakePush({
    getPermission: () => phone.notificationPermission,
    askPermission() {
      if (phone.notificationPermission === 'undetermined')
        phone.notificationPermission = phone.notificationAnswer;
      return phone.notificationPermission;
    },
  });

  phone.services = {
    serverUrl: process.env.TEST_SERVER_URL,
    connectivity: {
      onChange(handler) {
        handler(phone.isOnline);
        return network.listen(handler);
      },
    },
    haptics: { success: jest.fn() },
    links: {
      onOpen(handler) {
        if (phone.launchLink) handler(phone.launchLink);
        return link.listen(handler);
      },
      openInBrowser: async (url) => phone.opened.push(url),
      openInOtherApp: async (url) => phone.opened.push(url),
      openSettings: async () => phone.opened.push('Settings'),
    },
    location: {
      getPermission: async () => phone.locationPermission,
      async requestPermission() {
        if (phone.locationPermission === 'undetermined')
          phone.locationPermission = phone.locationAnswer;
        return phone.locationPermission;
      },
      getPosition: async () => phone.position,
    },
    MapView: StandInMap,
    openSocket(url, token) {
      const socket = new WebSocket(url, { headers: { authorization: `Bearer ${token}` } });
      phone.sockets.push(socket.on('error', () => {}));
      return socket;
    },
    photos: {
      pick: jest.fn(async () => [`file:///${randomUUID()}.jpg`]),
      upload: jest.fn(uploadTinyPhoto),
      clearCache: jest.fn(async () => {}),
    },
    push: phone.push,
    sharing: {
      shareText: async (text) => phone.shared.push(text),
      shareFile: async (file) => phone.shared.push(file),
      openFile: async (file) => phone.opened.push(file),
      copyText: async (text) => (phone.clipboard = text),
      clearCache: jest.fn(async () => {}),
    },
    signInProvider: { name: 'Acme', requestIdToken: async () => phone.subject },
    storage: {
      getItem: async (key) => phone.stored.get(key) ?? null,
      setItem: async (key, value) => void phone.stored.set(key, value),
      removeItem: async (key) => void phone.stored.delete(key),
      clear: async () => phone.stored.clear(),
    },
    tokenStorage: tokenStorageIn(phone, 'token'),
    oldTokenStorage: tokenStorageIn(phone, 'oldToken'),
  };
  return phone;
}

/** The app on the phone of an owner who is signed in and at home. */
export async function openAppAs(owner, fields = {}) {
  const { homePoint } = (await owner.get('/me')).body;
  return newPhone({
    token: owner.token,
    subject: owner.subject,
    position: homePoint,
    ...fields,
  }).launch();
}
