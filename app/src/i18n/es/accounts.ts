import type * as en from '../en/accounts';
import type { Translation } from '../translation';

export const accounts: Translation<typeof en.accounts> = {
  signIn: 'Iniciar sesión',
  email: 'Correo',
  password: 'Contraseña',
};

export const accountsErrors: Translation<typeof en.accountsErrors> = {
  emailTaken: 'Este correo ya tiene una cuenta.',
  wrongCredentials: 'El correo o la contraseña no son correctos.',
};
