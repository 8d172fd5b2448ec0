import { screen } from '@testing-library/react-native';
import { pressButton, renderScreen, setOffline } from '../../../test/support/screen/index.js';
import { DeleteAccountScreen } from './DeleteAccountScreen.js';
import { LegalScreen } from './LegalScreen.js';

describe('Delete account', () => {
  function renderDeletion() {
    return renderScreen(DeleteAccountScreen, {
      api: {
        account: { deleteUserAccount: jest.fn().mockResolvedValue({}) },
        session: { signOut: jest.fn().mockResolvedValue() },
      },
    });
  }

  test('a confirmed deletion signs out', async () => {
    const { api } = await renderDeletion();

    await pressButton('Delete my account');
    await pressButton('Delete for good');
    await screen.findByText(/^Your account has been deleted/);

    expect(api.session.signOut).toHaveBeenCalledTimes(1);
  });

  test('"Keep my account" deletes nothing', async () => {
    const { api } = await renderDeletion();

    await pressButton('Delete my account');
    await pressButton('Keep my account');

    expect(api.account.deleteUserAccount).not.toHaveBeenCalled();
  });

  test('offline, it says that the deletion is not finished and stays signed in', async () => {
    const { api } = await renderDeletion();
    await setOffline(true);

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(await screen.findByText(/the deletion isn't finished/)).toBeOnTheScreen();
    expect(api.session.signOut).not.toHaveBeenCalled();
  });
});

describe('Legal', () => {
  test.each([
    ['terms', 'en', 'Terms'],
    ['privacy', 'es', 'Política de privacidad'],
  ])('shows %s in %s while signed out', async (documentId, language, title) => {
    await renderScreen(LegalScreen, { params: { documentId }, profile: null, language });

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('gives the configured contact address', async () => {
    const { services } = await renderScreen(LegalScreen, { params: { documentId: 'privacy' } });

    expect(screen.getAllByText(services.config.operatorEmail, { exact: false })).not.toHaveLength(
      0,
    );
  });
});
