import { act, fireEvent, screen } from '@testing-library/react-native';

/** Does not wait for the handler, which may be waiting for a sheet's answer. */
function fire(...event: Parameters<typeof fireEvent>) {
  return act(async () => void fireEvent(...event));
}

export async function press(name: string | RegExp, role = 'button') {
  await fire(await screen.findByRole(role, { name }), 'press');
}

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);

  await fire(field, 'focus', { nativeEvent: {} });
  await fire(field, 'changeText', text);
  await fire(field, 'blur', { nativeEvent: {} });
}
