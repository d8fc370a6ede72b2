import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { App } from '../../src';

export const TODAY = '2027-04-29';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T10:00:00+08:00`) });
});

export async function renderApp(services) {
  await renderAsync(<App services={services} />);
}

/** The last match wins, which is a sheet's if one is open. */
export async function pressButtons(...names) {
  for (const name of names) {
    await fireEventAsync.press(
      (await screen.findAllByRole('button', { name })).at(-1)
    );
  }
}

export async function selectChoice(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await fireEventAsync.changeText(field, text);
  await fireEventAsync(field, 'blur');
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
