import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { flushUpdates, renderScreen } from '../../../test/support/screen/index.js';
import { ApiError } from '../../services/firebase/apiError.js';
import { CodeScreen } from './CodeScreen.js';
import { EmailScreen } from './EmailScreen.js';

const EMAIL = 'rider@example.com';

const rejectWith = (reason, details) =>
  jest.fn().mockRejectedValue(new ApiError(reason, { details }));

describe('EmailScreen', () => {
  async function submitEmail(text, requestCode = jest.fn().mockResolvedValue({})) {
    const result = await renderScreen(EmailScreen, {
      profile: null,
      api: { session: { requestCode } },
    });
    fireEvent.changeText(screen.getByLabelText('Email'), text);
    await userEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
    await flushUpdates();
    return result;
  }

  test('requests a code for the normalized address and opens code entry', async () => {
    const { api, onNavigate } = await submitEmail(' Rider@Example.com ');

    expect(api.session.requestCode).toHaveBeenCalledWith(EMAIL, 'en');
    expect(onNavigate).toHaveBeenCalledWith('Code', expect.objectContaining({ email: EMAIL }));
  });

  test('rejects a malformed address without a request', async () => {
    const { api } = await submitEmail('rider@example');

    expect(screen.getByText(/doesn't look like an email address/)).toBeOnTheScreen();
    expect(api.session.requestCode).not.toHaveBeenCalled();
  });

  test('opens code entry when a code was sent moments ago', async () => {
    const { onNavigate } = await submitEmail(
      EMAIL,
      rejectWith('rate-limited', { retryAfterSeconds: 12 }),
    );

    expect(onNavigate).toHaveBeenCalledWith('Code', expect.objectContaining({ email: EMAIL }));
  });

  test('says how long to wait after the hourly limit', async () => {
    await submitEmail(EMAIL, rejectWith('rate-limited', { retryAfterSeconds: 1500 }));

    expect(await screen.findByText(/Try again in 25 min/)).toBeOnTheScreen();
  });

  test('opens the privacy policy before sign-in', async () => {
    const { onNavigate } = await renderScreen(EmailScreen, { profile: null });

    await userEvent.press(screen.getByRole('link', { name: 'Privacy policy' }));

    expect(onNavigate).toHaveBeenCalledWith('Legal', { documentId: 'privacy' });
  });
});

describe('CodeScreen', () => {
  const renderCodeScreen = (session, resendAt = 0) =>
    renderScreen(CodeScreen, {
      profile: null,
      params: { email: EMAIL, resendAt },
      api: { session },
    });

  async function enterCode(text) {
    await act(async () => fireEvent.changeText(screen.getByLabelText('Sign-in code'), text));
    await flushUpdates();
  }

  test('submits a pasted code with its leading zeros', async () => {
    const { api } = await renderCodeScreen({});

    await enterCode('004 217');

    expect(api.session.signInWithCode).toHaveBeenCalledWith(EMAIL, '004217');
  });

  test('a pasted code replaces the digits typed before it', async () => {
    const { api } = await renderCodeScreen({});
    await enterCode('00');

    await enterCode('00004217');

    expect(api.session.signInWithCode).toHaveBeenCalledWith(EMAIL, '004217');
  });

  test('clears a wrong code', async () => {
    await renderCodeScreen({
      signInWithCode: rejectWith('code-wrong', { remainingAttemptCount: 4 }),
    });

    await enterCode('111111');

    await screen.findByText(/Tries left: 4/);
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  test('keeps the code when the server is unreachable', async () => {
    await renderCodeScreen({ signInWithCode: rejectWith('network') });

    await enterCode('111111');

    await screen.findByText(/can't reach Ráfaga/);
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('111111');
  });

  test('shows the countdown in place of resend', async () => {
    await renderCodeScreen({}, Date.now() + 30_000);

    expect(screen.getByText(/New code in \d+ s/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();
  });

  test('says to use the newest e-mail after a resend', async () => {
    await renderCodeScreen({ requestCode: jest.fn().mockResolvedValue({}) });

    await userEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

    expect(await screen.findByText(/Use the one in the newest email/)).toBeOnTheScreen();
  });
});
