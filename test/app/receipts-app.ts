import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPickedFile, PHOTO_ATTACHMENT } from './attachment-fixtures';
import { createReceiptsServer } from './receipts';
import { renderApp } from './render-app';

/** Renders the app on its Receipts tab. Takes the argument of `createReceiptsServer`. */
export async function openReceiptsTab(initialFields) {
  const { server, capabilities, user } = await renderApp({
    server: createReceiptsServer(initialFields),
  });
  capabilities.mediaPicker.pickFromLibrary.mockResolvedValue({
    status: 'picked',
    files: [createPickedFile()],
  });
  capabilities.files.uploadFile.mockResolvedValue({
    status: 200,
    body: JSON.stringify(PHOTO_ATTACHMENT),
  });
  await user.press(screen.getByRole('tab', { name: 'Receipts' }));
  await screen.findAllByText(/^All$|^To review$|Scan your first receipt/);

  const pressButton = async name => user.press((await screen.findAllByRole('button', { name }))[0]);
  return {
    server,
    capabilities,
    pressButton,
    selectOption: async name => user.press(await screen.findByRole('radio', { name })),
    async fillField(label, text) {
      const field = await screen.findByLabelText(label);
      await act(async () => fireEvent.changeText(field, text));
    },
    async scanPhoto() {
      await pressButton('Scan receipt');
      await pressButton('Photo library');
    },
    setOnline: isOnline => act(async () => capabilities.network.isOnline.setValue(isOnline)),
    /** Changes a receipt on the server, and announces it over the socket. */
    sendChange: fields =>
      act(async () => {
        server.writeReceipt(fields);
        server.sendEvent({ type: 'receipts.changed' });
        await jest.advanceTimersByTimeAsync(100);
      }),
  };
}
