import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { phone } from './phone';

/** Presses a control by its label, or by text inside it. The last match is the one in front. */
export async function tap(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(controls.at(-1)));
}

export const tab = (name) => tap(name, 'tab');
export const choose = (name) => tap(name, 'radio');

export async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

export const see = (text) => screen.findAllByText(text);

export const seeNo = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export const setOnline = (online) => act(async () => phone.setOnline(online));
