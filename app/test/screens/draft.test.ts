import { act, screen, waitFor } from '@testing-library/react-native';
import storedDraft from '../fixtures/draftVersion1.json';
import {
  expectText,
  fillField,
  pressButtons,
  renderApp,
} from '../support/renderApp';
import { EMAIL, createTestServices } from '../support/services';

const { photoIds } = storedDraft.state.draft;
let services;

beforeEach(async () => {
  services = createTestServices();
  await services.draftFiles.writeDraft(JSON.stringify(storedDraft));
  for (const photoId of Object.values(photoIds)) {
    await services.draftFiles.importPhoto(photoId, `file:///${photoId}.jpg`);
  }
  await renderApp(services);
  await pressButtons(/^Unfinished application/);
});

async function signInAfterExpiry(email) {
  await act(() => services.api.expireSession());
  await fillField('E-mail address', email);
  await pressButtons('Send me a code');
  await fillField('6-digit code', services.api.signInCode);
  await expectText('No loans yet');
}

test('a draft stored in format version 1 opens whole', async () => {
  await pressButtons('Submit');
  await expectText('Timeline');
  expect(services.api.applications).toMatchObject([
    {
      loanType: 'payday',
      amount: 1_000_00,
      tenure: 2,
      tenureUnit: 'week',
      purpose: 'Dental bill',
      documents: [{ id: photoIds.id_front }, { id: photoIds.id_back }],
    },
  ]);
});

test('the draft is whole when the app is killed with the camera open', async () => {
  services.photos.pickPhoto.mockReturnValue(new Promise(() => {}));
  await pressButtons(/^Documents/, 'Camera: Payslip');
  await screen.unmountAsync();
  await renderApp(services);
  await pressButtons(/^Unfinished application/, 'Continue');
  await expectText('ID front, ID back');
});

test('an edited income survives closing the form, and is saved on Continue', async () => {
  await pressButtons(/^Employed/);
  await fillField('Monthly income', '6100');
  await pressButtons('Save and close', /^Unfinished application/, 'Continue');
  await waitFor(() =>
    expect(services.api.profile.monthlyIncome).toBe(6_100_00)
  );
});

test("the calculator asks before it replaces a draft's figures", async () => {
  await pressButtons('Save and close', 'Calculator', 'Apply with these values');
  await expectText('Change your unfinished application?');
});

test('a retaken photo replaces the old file', async () => {
  await pressButtons(/^Documents/, 'Retake: ID front');
  await waitFor(() =>
    expect(services.photos.deleteTemporaryPhoto).toHaveBeenCalledWith(
      'file:///original.jpg'
    )
  );
  expect(await services.draftFiles.getPhotoUri(photoIds.id_front)).toBeNull();
});

test('a photo whose file is gone is asked for again', async () => {
  await services.draftFiles.deletePhoto(photoIds.id_back);
  await pressButtons('Submit');
  await expectText('Still missing: ID back.');
});

test('a denied camera offers the gallery', async () => {
  services.photos.pickPhoto.mockResolvedValueOnce({ status: 'denied' });
  await pressButtons(/^Documents/, 'Retake: ID front', 'Gallery: ID front');
  await waitFor(() =>
    expect(services.photos.pickPhoto).toHaveBeenLastCalledWith('gallery')
  );
});

test('denied photo access links to Settings', async () => {
  services.photos.pickPhoto.mockResolvedValue({ status: 'denied' });
  await pressButtons(/^Documents/, 'Gallery: Payslip', 'Open Settings');
  expect(services.device.openAppSettings).toHaveBeenCalled();
});

test('a failed read does not overwrite the stored draft', async () => {
  await screen.unmountAsync();
  jest
    .spyOn(services.draftFiles, 'readDraft')
    .mockRejectedValueOnce(new Error('EIO'));
  await renderApp(services);
  await waitFor(() =>
    expect(services.crashReporter.reportError).toHaveBeenCalled()
  );
  expect(JSON.parse(await services.draftFiles.readDraft())).toEqual(
    storedDraft
  );
});

test('a draft that cannot be written says so', async () => {
  services.draftFiles.writeDraft = () => Promise.reject(new Error('ENOSPC'));
  await pressButtons(/^Documents/);
  await expectText(/We could not save your draft/);
});

test('discarding deletes the draft and its photos', async () => {
  await pressButtons(/^S\$1,000.00/, 'Discard draft', 'Discard draft');
  await expectText('No loans yet');
  expect([
    await services.draftFiles.readDraft(),
    await services.draftFiles.getPhotoUri(photoIds.id_front),
  ]).toEqual([null, null]);
});

test('an expired session keeps the draft for the same borrower', async () => {
  await signInAfterExpiry(EMAIL);
  await expectText('Unfinished application');
});

test('another borrower who signs in after an expiry finds no draft', async () => {
  await signInAfterExpiry('other@example.com');
  expect(screen.queryByText('Unfinished application')).toBeNull();
  expect(await services.draftFiles.getPhotoUri(photoIds.id_front)).toBeNull();
});
