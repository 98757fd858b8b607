import { ApiError } from '../../api/api-error';
import { uploadAttachment } from '../../attachments/upload-attachment';
import type { ReadonlyStore, Store, Unsubscribe } from '../../state/store';
import { needsUpload, type LocalMessage } from '../local-message';
import { reportUnexpectedError, runInBackground, type ChatContext } from './context';
import { updateUnsentMessage } from './unsent-messages';

/** The fraction, from 0 to 1, of each running upload by its message's `localId`. */
export type UploadProgress = Record<string, number>;

interface Upload {
  message: LocalMessage;
  controller: AbortController;
  /** iOS ends a transfer when it suspends the app, which is no failure of the message. */
  wasInBackground: boolean;
}

/** Uploads the files of `pendingMessages`, one per conversation so that they arrive in order. */
export function startUploader(
  context: ChatContext,
  pendingMessages: ReadonlyStore<LocalMessage[]>,
  progress: Store<UploadProgress>,
): Unsubscribe {
  const { services } = context;
  const { isForeground } = services.capabilities;
  const { isOnline } = services.capabilities.network;
  const uploadsByConversationId = new Map<string, Upload>();

  function startNextUploads(): void {
    const messages = isOnline.getValue() ? pendingMessages.getValue().filter(needsUpload) : [];
    const waitingIds = new Set(messages.map(({ localId }) => localId));
    for (const upload of uploadsByConversationId.values()) {
      upload.wasInBackground ||= !isForeground.getValue();
      if (!waitingIds.has(upload.message.localId)) endUpload(upload);
    }
    // A ready socket shows that the server is reachable. A running upload does not depend on it.
    if (!services.socket.isReady.getValue()) return;
    for (const message of messages) {
      if (uploadsByConversationId.has(message.conversationId)) continue;
      const upload = {
        message,
        controller: new AbortController(),
        wasInBackground: !isForeground.getValue(),
      };
      uploadsByConversationId.set(message.conversationId, upload);
      runInBackground(context, uploadFile(upload));
    }
  }

  /** Storing either outcome removes the message from the upload queue, which ends its upload. */
  async function uploadFile(upload: Upload): Promise<void> {
    const { message } = upload;
    const { signal } = upload.controller;
    if (!message.localAttachment) return;
    const onProgress = (fraction: number): void => {
      if (!signal.aborted)
        progress.setValue({ ...progress.getValue(), [message.localId]: fraction });
    };
    try {
      onProgress(0);
      const options = { purpose: 'message', signal, onProgress } as const;
      const attachment = await uploadAttachment(services, message.localAttachment, options);
      await updateUnsentMessage(context, message, { attachment });
    } catch (error) {
      if (signal.aborted) return;
      reportUnexpectedError(context, error);
      const failureCode = error instanceof ApiError ? error.code : 'internal_error';
      if (failureCode === 'network_error' && upload.wasInBackground) return restartUpload(upload);
      await updateUnsentMessage(context, message, { state: 'failed', failureCode });
    }
  }

  /** In the background it would fail again, so the return to the foreground restarts it. */
  function restartUpload(upload: Upload): void {
    endUpload(upload);
    if (isForeground.getValue()) startNextUploads();
  }

  function endUpload({ message, controller }: Upload): void {
    controller.abort();
    uploadsByConversationId.delete(message.conversationId);
    const { [message.localId]: _ended, ...remaining } = progress.getValue();
    progress.setValue(remaining);
  }

  const subscriptions = [pendingMessages, isOnline, isForeground, services.socket.isReady].map(
    store => store.subscribe(startNextUploads),
  );
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    uploadsByConversationId.forEach(endUpload);
  };
}
