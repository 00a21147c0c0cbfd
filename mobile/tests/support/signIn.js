import { enterText, pressControl } from './renderApp';

export async function requestCode() {
  await enterText('Email address', 'amaka@example.com');
  await pressControl('Send code');
}

export async function completeSignIn(code = '123456') {
  await requestCode();
  await enterText('6-digit code', code);
}
