import { messageTextSchema } from '@wagabout/contract';
import { uniq } from 'es-toolkit/array/uniq';
import { omit } from 'es-toolkit/object/omit';
import { randomUUID } from 'expo-crypto';
import { messageOf, noReplyError } from '@/lib/api/api-error';
import type { Session } from '@/lib/session';
import { createUnsentStore, withoutProblems, type Draft, type UnsentMessage } from './unsent-store';

const ANSWER_WITHIN_MS = 10_000;

export interface Outbox {
  setDraft(conversationId: string, draft: Draft): void;
  sendDraft(conversationId: string): void;
  sendPhotos(conversationId: string, uris: string[]): Promise<void>;
  retry(clientId: string): Promise<void>;
  /** Drops the bubble, because the server has the message or the owner has given it up. */
  remove(clientId: string): void;
  /** Text goes back to the composer, and a photo stays as a failed bubble. */
  takeBack(clientId: string, problem: string): void;
  unconfirmedChatIds(): string[];
}

/** Carries each message from the composer to the server's answer. */
export function createOutbox({ own, socket, api }: Session): Outbox {
  const { getState, setState } = own(createUnsentStore);
  const answerTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function find(clientId: string): UnsentMessage | undefined {
    return getState().messages.find((message) => message.clientId === clientId);
  }

  function allBut(clientId: string): UnsentMessage[] {
    return getState().messages.filter((message) => message.clientId !== clientId);
  }

  function change(clientId: string, changes: Partial<UnsentMessage>): void {
    setState(({ messages }) => ({
      messages: messages.map((one) => (one.clientId === clientId ? { ...one, ...changes } : one)),
    }));
  }

  function stopWaiting(clientId: string): void {
    clearTimeout(answerTimers.get(clientId));
    answerTimers.delete(clientId);
  }

  function fail(clientId: string, problem?: string): void {
    stopWaiting(clientId);
    change(clientId, { status: 'failed', problem });
  }

  function transmit({ clientId, conversationId, text, imageKey }: UnsentMessage): void {
    const data = { clientId, conversationId, text, imageKey };
    if (!socket.send({ type: 'message.send', data })) {
      fail(clientId, noReplyError().message);
      return socket.wake();
    }
    change(clientId, { status: 'sending', problem: undefined });
    const giveUp = (): void => {
      fail(clientId);
      socket.wake(); // Silence suggests a dead socket, so have it checked now.
    };
    answerTimers.set(clientId, setTimeout(giveUp, ANSWER_WITHIN_MS));
  }

  async function upload(clientId: string, uri: string): Promise<void> {
    change(clientId, { status: 'uploading', uploadedFraction: 0, problem: undefined });
    const imageKey = await api.uploadPhoto(uri, (uploadedFraction) =>
      change(clientId, { uploadedFraction }),
    );
    change(clientId, { imageKey });
  }

  async function deliver(clientId: string): Promise<void> {
    const { photoUri, imageKey } = find(clientId) ?? {};
    try {
      if (photoUri && !imageKey) await upload(clientId, photoUri);
      const message = find(clientId);
      if (message) transmit(message);
    } catch (error) {
      fail(clientId, messageOf(error));
    }
  }

  function setDraft(conversationId: string, draft: Draft): void {
    setState(({ drafts }) => ({
      drafts: draft.text ? { ...drafts, [conversationId]: draft } : omit(drafts, [conversationId]),
    }));
  }

  socket.listen({
    onClose: () => answerTimers.forEach((_timer, clientId) => fail(clientId)),
    onOpen: () => setState(withoutProblems),
  });

  return {
    setDraft,

    sendDraft(conversationId) {
      const { drafts, messages } = getState();
      const typed = drafts[conversationId]?.text ?? '';
      const { data: text, error } = messageTextSchema.safeParse(typed);
      if (error || !socket.isOpen()) {
        const { message: problem } = error?.issues[0] ?? noReplyError();
        setDraft(conversationId, { text: typed, problem });
        return socket.wake();
      }
      const clientId = randomUUID();
      setState({
        drafts: omit(drafts, [conversationId]),
        messages: [...messages, { clientId, conversationId, text, status: 'sending' }],
      });
      void deliver(clientId);
    },

    async sendPhotos(conversationId, uris) {
      const photos = uris.map((photoUri): UnsentMessage => ({
        clientId: randomUUID(),
        conversationId,
        photoUri,
        status: 'uploading',
      }));
      setState(({ messages }) => ({ messages: [...messages, ...photos] }));
      for (const { clientId } of photos) await deliver(clientId);
    },

    async retry(clientId) {
      if (find(clientId)?.status === 'failed') await deliver(clientId);
    },

    remove(clientId) {
      stopWaiting(clientId);
      if (find(clientId)) setState({ messages: allBut(clientId) });
    },

    takeBack(clientId, problem) {
      const message = find(clientId);
      if (!message?.text) {
        // The server deletes an upload that stays unsent for a day, so Retry uploads it afresh.
        change(clientId, { imageKey: undefined });
        return fail(clientId, problem);
      }

      stopWaiting(clientId);
      const { drafts } = getState();
      const text = [drafts[message.conversationId]?.text, message.text].filter(Boolean).join('\n');
      setState({
        drafts: { ...drafts, [message.conversationId]: { text, problem } },
        messages: allBut(clientId),
      });
    },

    unconfirmedChatIds: () => uniq(getState().messages.map((one) => one.conversationId)),
  };
}
