import { screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../src';
import {
  expectText,
  fillField,
  pressButtons,
  renderApp,
} from '../support/renderApp';
import { createTestServices } from '../support/services';

let api;

beforeEach(async () => {
  const services = createTestServices();
  api = services.api;
  await renderApp(services);
  await pressButtons(/^More/, /^Profile/);
});

test('a saved ID number is masked', async () => {
  await expectText('•••••000J');
  expect(screen.queryByDisplayValue('S0000000J')).toBeNull();
});

test('opening the ID number without typing keeps it', async () => {
  await pressButtons(/^ID number/);
  await fillField('Full name', '美玲');
  await pressButtons('Save');
  await waitFor(() =>
    expect(api.profile).toMatchObject({
      fullName: '美玲',
      idNumber: 'S0000000J',
    })
  );
});

test('a wrong check letter is named beside the field', async () => {
  await pressButtons(/^ID number/);
  await fillField('ID number', 's1234567a');
  await expectText(/The last letter does not match/);
});

test.each([
  ['81234567', '+6581234567'],
  ['+65 8123-4567', '+6581234567'],
  ['6581234567', '+6581234567'],
  ['+60 12-345 6789', '+60123456789'],
])('the mobile number %j is saved as %s', async (text, expected) => {
  await fillField('Mobile number', text);
  await pressButtons('Save');
  await waitFor(() => expect(api.profile.phone).toBe(expected));
});

test("the server's 422 shows beside its field", async () => {
  api.saveProfile = () =>
    Promise.reject(new ApiError('invalid_input', { dob: 'under_minimum_age' }));
  await fillField('Full name', '美玲');
  await pressButtons('Save');
  await expectText('You must be 18 or older.');
});

test('a failed save keeps what was typed and can be repeated', async () => {
  jest
    .spyOn(api, 'saveProfile')
    .mockRejectedValueOnce(new ApiError('no_connection'));
  await fillField('Full name', '美玲');
  await pressButtons('Save');
  await expectText(/^No connection/);
  await pressButtons('Save');
  await waitFor(() => expect(api.profile.fullName).toBe('美玲'));
});

test('leaving with unsaved changes asks first', async () => {
  await fillField('Full name', '美玲');
  await pressButtons('Back');
  await expectText('Leave without saving?');
});
