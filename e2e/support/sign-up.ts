/** From Welcome through setup with its defaults, in English. */
export async function signUp(page, { email, password }) {
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Sam');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Create account' }).click();
  for (const stepNumber of [1, 2, 3]) {
    await page.getByText(`Step ${stepNumber} of 4`).waitFor();
    await page.getByRole('button', { name: 'Next' }).click();
  }
  await page.getByRole('button', { name: 'Finish setup' }).click();
}
