/** Asks for a code as `typedEmail` and resolves to the code in the e-mail. */
export async function requestSignInCode(page, mailbox, typedEmail) {
  await page.getByRole('textbox', { name: 'Email' }).fill(typedEmail);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const { code } = await mailbox.waitForMessage(typedEmail.trim().toLowerCase(), /code/);
  return code;
}

export function enterSignInCode(page, code) {
  return page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
}

export async function signIn(page, mailbox, email) {
  await enterSignInCode(page, await requestSignInCode(page, mailbox, email));
}

/** Fills in the first onboarding step, without submitting it. */
export async function fillProfile(page, { name = 'Lucía Moreno', locality = 'Jaén' } = {}) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('button', { name: /^Home locality/ }).click();
  await page.getByRole('textbox', { name: 'Search towns and cities' }).fill(locality);
  await page
    .getByRole('button', { name: `${locality}, ` })
    .first()
    .click();
}

export async function completeOnboarding(page, profile) {
  await fillProfile(page, profile);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Skip for now' }).click();
}
