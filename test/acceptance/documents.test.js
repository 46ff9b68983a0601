import { screen } from '@testing-library/react-native';
import AppError from '../../src/domain/AppError';
import { buildDocument, MATTER_ID, toSydneyInstant } from '../fakes/records';
import {
  getControl,
  launchApp,
  listTexts,
  openMatter,
  pressControls,
  renderApp,
  restartApp,
  simulateEvent,
  typeText,
} from '../support/app';
import {
  buildMatterTables,
  createExternalFile,
  createPhone,
  listRows,
  readFixture,
  readSharedFile,
} from '../support/phone';

const BRIEF = buildDocument({ id: 'brief' });

const openDocuments = async (documents = [], options) => {
  const phone = await renderApp({ tables: buildMatterTables({ documents }), ...options });
  await openMatter('Documents');
  return phone;
};

const importFixtures = async (phone, ...names) => {
  phone.filePicker.pickFiles.mockResolvedValue(names.map((name) => createExternalFile(name)));
  await pressControls('Add document', 'Choose from Files', 'Save');
};

const createPickedPhoto = (phone) => ({
  uri: phone.fileSystem.writeSandboxFile(
    'cache/library/photo.jpg',
    readFixture('documents/notice.jpg'),
  ),
  name: null,
  isTemporaryCopy: true,
});

describe('importing', () => {
  test.each([
    ['brief.pdf', 'pdfView'],
    ['leading-newline.pdf', 'pdfView'],
    ['notice.jpg', 'imageView'],
    ['notice.png', 'imageView'],
    ['notice.heic', 'imageView'],
    ['heic-content.jpeg', 'imageView'],
  ])('%s opens in the %s', async (fileName, testId) => {
    await importFixtures(await openDocuments(), fileName);

    await pressControls(/^Other ·/);

    expect(screen.getByTestId(testId)).toBeVisible();
  });

  test.each([
    ['html-content.pdf', 'Only PDF, JPEG, PNG and HEIC files can be added'],
    ['empty.pdf', "Couldn't import this file"],
  ])('%s is refused with "%s"', async (fileName, message) => {
    await importFixtures(await openDocuments(), fileName);

    expect(screen.getByText(message)).toBeVisible();
  });

  test('full storage has its own message', async () => {
    const phone = await openDocuments();
    phone.fileSystem.availableBytes = 1000;

    await importFixtures(phone, 'brief.pdf');

    expect(screen.getByText('Your phone is out of space')).toBeVisible();
  });

  test('one refusal does not stop the other files', async () => {
    const phone = await openDocuments();

    await importFixtures(phone, 'brief.pdf', 'empty.pdf', 'notice.png');

    expect(listRows(phone, 'documents').map(({ name }) => name)).toEqual(['brief', 'notice']);
  });

  test.each([[['Save']], [['Close', 'Discard']]])(
    "the picker's copy is deleted after %j",
    async (controlNames) => {
      const phone = await openDocuments();
      phone.filePicker.takePhoto.mockResolvedValue([createPickedPhoto(phone)]);

      await pressControls('Add document', 'Take a photo', ...controlNames);

      expect(phone.fileSystem.listSandboxFiles()).not.toContain('cache/library/photo.jpg');
    },
  );

  test('a second picker does not open while the first is open', async () => {
    const phone = await openDocuments();
    phone.filePicker.pickFiles.mockReturnValue(new Promise(() => {}));

    await pressControls('Add document', 'Choose from Files', 'Add document', 'Choose from Files');

    expect(phone.filePicker.pickFiles).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['takePhoto', 'Take a photo', "Duly can't use your camera"],
    ['pickPhotos', 'Choose from photos', "Duly can't use your photos"],
  ])(
    'a refused permission in %s is explained with a Settings link',
    async (methodName, controlName, message) => {
      const phone = await openDocuments();
      phone.filePicker[methodName].mockRejectedValue(
        new AppError('permissionDenied', 'Permission is denied'),
      );

      await pressControls('Add document', controlName, 'Open settings');

      expect(screen.getByText(message)).toBeVisible();
      expect(phone.linking.openSettings).toHaveBeenCalledTimes(1);
    },
  );

  test('the camera option warns on the day of a hearing', async () => {
    await openDocuments([], { now: toSydneyInstant('2027-04-13T15:00') });

    await pressControls('Add document');

    expect(screen.getByText(/^Photograph your papers after you leave/)).toBeVisible();
  });

  test('a photo taken as Android ended the process is recovered at launch', async () => {
    const phone = await createPhone({
      tables: buildMatterTables(),
      settings: { pendingPhotoMatterId: MATTER_ID },
    });
    phone.filePicker.getPendingPhotos.mockResolvedValue([createPickedPhoto(phone)]);

    await launchApp(phone);

    expect(listRows(phone, 'documents')).toMatchObject([
      { matterId: MATTER_ID, name: 'Photo Thu 4 March' },
    ]);
  });
});

describe('the viewer', () => {
  test('reopens a PDF at the page that the reader jumped to', async () => {
    const phone = await openDocuments([BRIEF]);
    await pressControls('Brief of evidence', 'page 1 of 12');
    await typeText('Page number', '7');
    await pressControls('Go');

    await restartApp(phone);
    await openMatter('Documents', 'Brief of evidence');

    expect(getControl('page 7 of 12')).toBeVisible();
  });

  test.each([
    ['sample', /^page 1 of/],
    ['incorrect', /^That password isn't right/],
  ])('answers the PDF password "%s" with %s', async (password, expectedText) => {
    await importFixtures(await openDocuments(), 'password-protected.pdf');

    await pressControls('password-protected');
    await typeText('Password', password);
    await pressControls('Open');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('offers Share for a truncated PDF', async () => {
    const phone = await openDocuments();
    await importFixtures(phone, 'truncated.pdf');

    await pressControls('truncated', 'Share');

    expect(readSharedFile(phone).name).toBe('truncated.pdf');
  });

  test('shows its error state for an image that cannot be decoded', async () => {
    await importFixtures(await openDocuments(), 'notice.heic');
    await pressControls('notice');

    await simulateEvent(screen.getByTestId('imageView').props.onError);

    expect(screen.getByText("Couldn't show this document")).toBeVisible();
  });

  test('opens a document after the storage path changes', async () => {
    const phone = await openDocuments();
    await importFixtures(phone, 'brief.pdf');

    phone.fileSystem.relocateSandbox();
    await restartApp(phone);
    await openMatter('Documents', 'brief');

    expect(getControl('page 1 of 12')).toBeVisible();
  });
});

describe('the list', () => {
  test('is newest first', async () => {
    await openDocuments(
      [1, 3, 2].map((createdAt) => buildDocument({ name: `Paper ${createdAt}`, createdAt })),
    );

    expect(listTexts(/^Paper/)).toEqual(['Paper 3', 'Paper 2', 'Paper 1']);
  });

  test('shares a renamed document as one safely named file', async () => {
    const phone = await openDocuments([BRIEF]);
    await pressControls(/^Options for/, 'Rename');
    await typeText('Name', '../50% "final"/brief');

    await pressControls('Save', /^Options for/, 'Share');

    expect(readSharedFile(phone)).toEqual({
      name: '50 final brief.pdf',
      bytes: readFixture('documents/brief.pdf'),
    });
  });

  test('deletes a document with its share copies', async () => {
    const phone = await openDocuments([BRIEF]);

    await pressControls(/^Options for/, 'Share', /^Options for/, 'Delete', 'Delete');

    expect(phone.fileSystem.listSandboxFiles()).toEqual([]);
  });

  test('marks a row whose file is missing, and can delete it', async () => {
    const phone = await renderApp({ tables: buildMatterTables({ documents: [BRIEF] }) });
    await phone.fileSystem.deleteDirectory(phone.fileSystem.getDataDirectoryUri());

    await openMatter('Documents');
    expect(screen.getByText('File is missing')).toBeVisible();

    await pressControls(/^Options for/, 'Delete', 'Delete');
    expect(screen.getByText('No documents yet')).toBeVisible();
  });
});

test('launch deletes files that have no row', async () => {
  const phone = await createPhone({ tables: buildMatterTables({ documents: [BRIEF] }) });
  phone.fileSystem.writeSandboxFile('data/documents/orphan.pdf', 'orphan');
  phone.fileSystem.writeSandboxFile('cache/share/1/copy.pdf', 'copy');

  await launchApp(phone);

  expect(phone.fileSystem.listSandboxFiles()).toEqual(['data/documents/brief.pdf']);
});
