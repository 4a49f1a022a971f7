import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFile } from '@/testing/files-builders';
import { renderWithSession } from '@/testing/render';
import { PDF_BYTES } from '@/testing/test-media';
import { createTestSession } from '@/testing/test-session';

import { AttachmentButtons } from './attachment-buttons';
import { AttachmentList } from './attachment-list';

describe('AttachmentButtons', () => {
  it('hides capture and links to the settings when the camera is blocked', async () => {
    const session = await createTestSession();
    session.device.media.getCameraPermission.mockResolvedValue('blocked');
    renderWithSession(session, <AttachmentButtons onPicked={jest.fn()} />);

    fireEvent.press(await screen.findByText('Open settings'));

    expect(screen.queryByText('Photo')).not.toBeOnTheScreen();
    await waitFor(() => expect(session.device.openSystemSettings).toHaveBeenCalled());
  });

  it('delivers only the photo that was kept after a retake', async () => {
    const session = await createTestSession();
    const onPicked = jest.fn();
    renderWithSession(session, <AttachmentButtons onPicked={onPicked} />);

    for (const label of ['Photo', 'Shutter', 'Retake', 'Shutter', 'Use photo']) {
      fireEvent.press(await screen.findByRole('button', { name: label, disabled: false }));
    }

    await waitFor(() =>
      expect(onPicked).toHaveBeenCalledWith([
        expect.objectContaining({ name: 'Photo 2027-01-14 12.00.jpg' }),
      ]),
    );
    expect(session.device.media.temporaryFiles.size).toBe(0);
  });

  it('names a refused file and delivers the others', async () => {
    const session = await createTestSession();
    const { pickDocuments, createTemporaryFile } = session.device.media;
    pickDocuments.mockResolvedValue([
      createTemporaryFile('Bericht.docx', Uint8Array.of(0x50, 0x4b)),
      createTemporaryFile('Zeugnis.pdf', PDF_BYTES),
    ]);
    const onPicked = jest.fn();
    renderWithSession(session, <AttachmentButtons onPicked={onPicked} />);

    fireEvent.press(await screen.findByText('File'));
    fireEvent.press(await screen.findByText('Choose documents'));

    expect(await screen.findByText(/^Bericht.docx: Only PDF/)).toBeOnTheScreen();
    expect(onPicked).toHaveBeenCalledWith([expect.objectContaining({ name: 'Zeugnis.pdf' })]);
  });
});

describe('AttachmentList', () => {
  it('shows a placeholder for a file that has not been uploaded', async () => {
    const file = buildFile();
    const session = await createTestSession({ records: { file_asset: [file] } });

    renderWithSession(session, <AttachmentList fileIds={[file.id, 'pending-id']} />);

    expect(await screen.findByText('Zeugnis.pdf')).toBeOnTheScreen();
    expect(screen.getByText('Not uploaded yet')).toBeOnTheScreen();
  });
});
